import { splitAtLinks } from "@shared/linked-text";
import { Link, type ExternalPathString } from "expo-router";
import type { ComponentProps, ReactNode } from "react";
import { StyleSheet } from "react-native";
import { usePalette } from "@/context/appearance";
import { AppText } from "./AppText";

/** Someone's own words, with their web links made tappable. */
export function LinkedText({ text, ...rest }: { text: string } & ComponentProps<typeof AppText>): ReactNode {
  const { accent } = usePalette();
  return (
    <AppText selectable {...rest}>
      {splitAtLinks(text).map(({ text: words, link }, index) =>
        link ? (
          <Link
            key={index}
            href={link as ExternalPathString}
            target="_blank"
            rel="noopener noreferrer"
            style={[styles.link, { color: accent }]}
          >
            {words}
          </Link>
        ) : (
          words
        ),
      )}
    </AppText>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: "underline" } });

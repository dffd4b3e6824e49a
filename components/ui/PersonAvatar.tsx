import { thumbnailOf, type Person } from "@shared/api";
import { initialsOf } from "@shared/input/text";
import type { ReactNode } from "react";
import { StyleSheet, Text, View } from "react-native";
import { RADIUS } from "@/constants/metrics";
import { AVATAR_TINTS } from "@/constants/palette";
import { FONT } from "@/constants/typography";
import { ServerPhoto } from "./ServerPhoto";

interface PersonAvatarProps {
  person: Pick<Person, "id" | "name"> & Partial<Pick<Person, "avatarUrl">>;
  size?: number;
}

/** From the id, so that a person keeps their colour and two of one name mostly differ. */
function avatarColour(id: string): string | undefined {
  const sum = [...id].reduce((total, character) => total + character.charCodeAt(0), 0);
  return AVATAR_TINTS.grounds[sum % AVATAR_TINTS.grounds.length];
}

/** An avatar. The initials stay beneath the photo, for while it loads or if it cannot. */
export function PersonAvatar({ person, size = 48 }: PersonAvatarProps): ReactNode {
  return (
    <View
      aria-hidden
      style={[styles.disc, { width: size, height: size, backgroundColor: avatarColour(person.id) }]}
    >
      <Text allowFontScaling={false} style={[styles.initials, { fontSize: size * 0.38 }]}>
        {initialsOf(person.name)}
      </Text>
      {person.avatarUrl ? (
        <ServerPhoto path={thumbnailOf(person.avatarUrl)} label="" style={StyleSheet.absoluteFill} />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: RADIUS.round, alignItems: "center", justifyContent: "center", overflow: "hidden" },
  initials: { fontFamily: FONT.semibold, color: AVATAR_TINTS.text },
});

import type { Wish } from "@shared/api";
import { hostOf } from "@shared/input/link";
import type { ReactNode } from "react";
import { StyleSheet, useWindowDimensions } from "react-native";
import { LinkedText } from "@/components/ui/LinkedText";
import { LinkRow, RowGroup } from "@/components/ui/Rows";
import { ServerPhoto } from "@/components/ui/ServerPhoto";
import { RADIUS } from "@/constants/metrics";
import { usePalette } from "@/context/appearance";
import { openOutside } from "@/lib/device/outsideLinks";

const PHOTO_SHARE_OF_SCREEN = 0.25;

/** The photo, the note and the link, in a giver's sheet. */
export function WishDetails({ wish: { title, photoUrl, note, url } }: { wish: Wish }): ReactNode {
  const palette = usePalette();
  const height = useWindowDimensions().height * PHOTO_SHARE_OF_SCREEN;
  return (
    <>
      {photoUrl && (
        <ServerPhoto
          path={photoUrl}
          label={`Photo of ${title}`}
          contentFit="contain"
          style={[styles.photo, { height, backgroundColor: palette.tint.muted }]}
        />
      )}
      {note && <LinkedText text={note} />}
      {url && (
        <RowGroup>
          <LinkRow
            icon="open-outline"
            title="Open link"
            detail={hostOf(url)}
            onPress={() => openOutside(url)}
          />
        </RowGroup>
      )}
    </>
  );
}

const styles = StyleSheet.create({ photo: { borderRadius: RADIUS.card } });

import { thumbnailOf } from "@shared/api";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { ServerPhoto } from "@/components/ui/ServerPhoto";
import { SPACE } from "@/constants/metrics";
import { useStoredWishList } from "@/hooks/resources/lists";

/** A glimpse of someone's list: its first two photos, once the device has that list anyway. */
export function WishPhotos({ ownerId }: { ownerId: string }): ReactNode {
  const photos = useStoredWishList(ownerId)?.items.flatMap(({ photoUrl }) => photoUrl ?? []) ?? [];
  return photos
    .slice(0, 2)
    .map((photo, nth) => (
      <ServerPhoto
        key={nth}
        path={thumbnailOf(photo)}
        label=""
        style={[styles.photo, nth > 0 && styles.second]}
      />
    ));
}

const styles = StyleSheet.create({
  photo: { width: 42, height: 42, borderRadius: 10, transform: [{ rotate: "-5deg" }] },
  second: { marginLeft: -SPACE.gutter, transform: [{ rotate: "6deg" }] },
});

import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SNOW } from "@/constants/palette";
import { usePalette } from "@/context/appearance";
import { Icon } from "./Icon";

/** Top in percent of the page, and size. They alternate between the gutters, where there is no text. */
const FLAKES = [
  [19, 17],
  [24, 14],
  [33, 12],
  [42, 17],
  [55, 15],
  [68, 12],
  [79, 17],
  [87, 14],
] as const;

/** Still snow behind a page in Christmas mode. */
export function Snowscape(): ReactNode {
  const { flake, drift } = SNOW[usePalette().scheme];
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.scene]}>
      <View style={[styles.drift, styles.far, { backgroundColor: drift }]} />
      <View style={[styles.drift, styles.near, { backgroundColor: drift }]} />
      {FLAKES.map(([top, size], index) => (
        <View key={top} style={[styles.flake, index % 2 ? styles.left : styles.right, { top: `${top}%` }]}>
          <Icon name="snow" size={size} color={flake} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { overflow: "hidden", pointerEvents: "none" },
  flake: { position: "absolute" },
  left: { left: 2 },
  right: { right: 2 },
  drift: { position: "absolute", width: "110%", height: 220, borderRadius: "50%" },
  far: { left: "-35%", bottom: -150 },
  near: { right: "-35%", bottom: -170 },
});

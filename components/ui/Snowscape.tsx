import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SNOW } from "@/constants/palette";
import { usePalette } from "@/context/appearance";
import { Glyph } from "./Glyph";

/** Left and top in percent of the page, and size. They keep to the edges, where there is no text. */
const FLAKES = [
  [72, 5, 22],
  [0.5, 19, 15],
  [95.5, 27, 14],
  [1, 46, 12],
  [95, 58, 17],
  [0.5, 72, 17],
  [88, 83, 26],
  [9, 88, 20],
] as const;

/** Still snow behind a page in Christmas mode. */
export function Snowscape(): ReactNode {
  const { flake, drift } = SNOW[usePalette().scheme];
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.scene]}>
      <View style={[styles.drift, styles.far, { backgroundColor: drift }]} />
      <View style={[styles.drift, styles.near, { backgroundColor: drift }]} />
      {FLAKES.map(([left, top, size]) => (
        <View key={top} style={[styles.flake, { left: `${left}%`, top: `${top}%` }]}>
          <Glyph name="snow" size={size} color={flake} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  scene: { overflow: "hidden", pointerEvents: "none" },
  flake: { position: "absolute" },
  drift: { position: "absolute", width: "110%", height: 220, borderRadius: "50%" },
  far: { left: "-35%", bottom: -150 },
  near: { right: "-35%", bottom: -170 },
});

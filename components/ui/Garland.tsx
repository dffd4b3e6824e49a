import { useEffect, useState, type ReactNode } from "react";
import { AccessibilityInfo, Animated, Platform, StyleSheet, useWindowDimensions, View } from "react-native";
import { usePalette } from "@/context/appearance";

const LOOP_WIDTH = 44;
const TWINKLES = 2;
const FADE = { duration: 900, useNativeDriver: Platform.OS !== "web" };

/** A brief twinkle on arriving, since endless motion distracts and drains a battery. None under reduced motion. */
function useTwinkle(active: boolean): Animated.Value {
  const [glow] = useState(() => new Animated.Value(1));
  useEffect(() => {
    if (!active) return;
    let wanted = true;
    const fades = [0.3, 1].map((toValue) => Animated.timing(glow, { toValue, ...FADE }));
    const twinkle = Animated.loop(Animated.sequence(fades), { iterations: TWINKLES });
    void AccessibilityInfo.isReduceMotionEnabled().then((reduced) => wanted && !reduced && twinkle.start());
    return () => {
      wanted = false;
      twinkle.stop();
      glow.setValue(1);
    };
  }, [active, glow]);
  return glow;
}

/** Christmas lights along the top of a page. They have a row of their own, so they cover nothing. */
export function Garland({ twinkling }: { twinkling: boolean }): ReactNode {
  const { coral, gold, turquoise } = usePalette().decoration;
  const loops = Math.ceil(useWindowDimensions().width / LOOP_WIDTH);
  const glow = useTwinkle(twinkling);
  return (
    <View aria-hidden testID="garland" style={styles.garland}>
      {Array.from({ length: loops }, (_, index) => {
        const colour = [coral, gold, turquoise][index % 3];
        const light = { backgroundColor: colour, boxShadow: `0 1px 6px ${colour}` };
        return (
          <View key={index} style={styles.loop}>
            <View style={[styles.wire, { borderColor: turquoise }]} />
            <View style={[styles.socket, { backgroundColor: turquoise }]} />
            <Animated.View style={[styles.bulb, light, index % 2 === 0 && { opacity: glow }]} />
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  garland: {
    flexDirection: "row",
    justifyContent: "center",
    height: 32,
    // Every header starts with more empty room than this.
    marginBottom: -10,
    overflow: "hidden",
    pointerEvents: "none",
  },
  loop: { width: LOOP_WIDTH, alignItems: "center" },
  // The bottom of a circle that is mostly above the edge.
  wire: { width: 64, height: 64, marginTop: -55, borderWidth: 1.5, borderRadius: 32 },
  socket: { width: 4, height: 3 },
  bulb: { width: 9, height: 13, borderRadius: 4, borderBottomLeftRadius: 7, borderBottomRightRadius: 7 },
});

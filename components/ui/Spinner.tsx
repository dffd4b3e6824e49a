import type { ReactNode } from "react";
import { ActivityIndicator, StyleSheet } from "react-native";
import { usePalette } from "@/context/appearance";

export function Spinner(): ReactNode {
  return (
    <ActivityIndicator aria-label="Loading" size="large" color={usePalette().fill} style={styles.spinner} />
  );
}

const styles = StyleSheet.create({ spinner: { flexGrow: 1, padding: 40 } });

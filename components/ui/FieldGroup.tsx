import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "./AppText";

/** Labels controls in the way that a text field is labelled. */
export function FieldGroup({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <View style={styles.group}>
      <AppText kind="label">{label}</AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ group: { gap: 6 } });

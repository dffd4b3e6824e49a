import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Txt } from "./Txt";

/** Labels controls in the way that a text field is labelled. */
export function FieldGroup({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <View style={styles.group}>
      <Txt kind="label">{label}</Txt>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ group: { gap: 6 } });

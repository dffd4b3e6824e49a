import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE } from "@/constants/metrics";
import { Txt } from "./Txt";

interface FormSectionProps {
  title: string;
  explanation: string;
  children: ReactNode;
}

export function FormSection({ title, explanation, children }: FormSectionProps): ReactNode {
  return (
    <View style={styles.section}>
      <View>
        <Txt kind="strong" level={2}>
          {title}
        </Txt>
        <Txt kind="detail" ink="muted">
          {explanation}
        </Txt>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACE.sm, marginTop: SPACE.sm } });

import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE } from "@/constants/metrics";
import { AppText } from "./AppText";

interface FormSectionProps {
  title: string;
  explanation: string;
  children: ReactNode;
}

export function FormSection({ title, explanation, children }: FormSectionProps): ReactNode {
  return (
    <View style={styles.section}>
      <View>
        <AppText kind="strong" level={2}>
          {title}
        </AppText>
        <AppText kind="detail" ink="muted">
          {explanation}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: SPACE.sm, marginTop: SPACE.sm } });

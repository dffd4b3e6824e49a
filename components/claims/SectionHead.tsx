import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { ProgressLine } from "@/components/ui/ProgressLine";
import { SPACE } from "@/constants/metrics";
import type { SectionLine } from "./giftLines";

export function SectionHead({ line }: { line: SectionLine }): ReactNode {
  const { title, when, summary, progress } = line;
  return (
    <View style={styles.head}>
      {title !== "" && (
        <View style={styles.line}>
          <AppText kind="name" level={2} numberOfLines={2} style={styles.shrinking}>
            {title}
          </AppText>
          <AppText kind="detail" ink="muted">
            {when}
          </AppText>
        </View>
      )}
      {summary !== "" && (
        <View style={[styles.line, styles.centred]}>
          <AppText kind="detail" ink="muted" style={styles.shrinking}>
            {summary}
          </AppText>
          {progress && progress.total > 1 && (
            <View style={styles.bar}>
              <ProgressLine
                label={title ? `Purchased for ${title}` : "Purchased"}
                done={progress.purchased}
                total={progress.total}
              />
            </View>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  head: { paddingBottom: 6 },
  line: { flexDirection: "row", flexWrap: "wrap", alignItems: "baseline", columnGap: SPACE.sm },
  centred: { alignItems: "center" },
  shrinking: { flexShrink: 1, maxWidth: "100%" },
  bar: { flexGrow: 1, minWidth: 32, paddingVertical: SPACE.xs },
});

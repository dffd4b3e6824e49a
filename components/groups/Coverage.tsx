import type { GroupOverview } from "@shared/api";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { ProgressLine } from "@/components/ui/ProgressLine";
import { coverageInWords } from "./groupWords";

/** For how many people the viewer has a gift for a group's next occasion. */
export function Coverage({ coverage }: Pick<GroupOverview, "coverage">): ReactNode {
  const { covered, total } = coverage;
  if (total === 0) return null;
  return (
    <View style={styles.coverage}>
      <AppText kind={covered === total ? "label" : "detail"} ink={covered === total ? "success" : "muted"}>
        {coverageInWords(coverage)}
      </AppText>
      {total > 1 && (
        <View aria-hidden>
          <ProgressLine label="Gifts" done={covered} total={total} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ coverage: { gap: 6 } });

import type { Claim, Wish } from "@shared/api";
import { countTaken, partsOf } from "@shared/claim-parts";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { AppText } from "@/components/ui/AppText";
import { column } from "@/components/ui/column";
import { Icon, type IconName } from "@/components/ui/Icon";
import { LinkedText } from "@/components/ui/LinkedText";
import { Panel } from "@/components/ui/Panel";
import { SPACE } from "@/constants/metrics";
import { partInWords } from "./jointWords";

function Line({ icon, children }: { icon: IconName; children: ReactNode }): ReactNode {
  return (
    <View style={styles.line}>
      <Icon name={icon} size={20} ink="muted" />
      <View style={column.fill}>{children}</View>
    </View>
  );
}

/** Who gives what, and their note. Nothing for one giver without a note. */
export function ClaimGivers({ wish, claim }: { wish: Wish; claim: Claim | null }): ReactNode {
  if (!claim || (claim.givers.length === 1 && !claim.note && wish.quantity === 1)) return null;
  const parts = partsOf(claim);
  const showsCounts = wish.quantity !== 1 || countTaken(claim.givers) > 1;
  return (
    <Panel style={styles.panel}>
      {(claim.givers.length > 1 || showsCounts) && (
        <Line icon="people-outline">
          {parts.map((part, at) => (
            <AppText key={at}>{partInWords(part) + (showsCounts ? ` × ${countTaken(part)}` : "")}</AppText>
          ))}
        </Line>
      )}
      {claim.note && (
        <Line icon="create-outline">
          <LinkedText text={claim.note} />
        </Line>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { gap: SPACE.sm },
  line: { flexDirection: "row", gap: SPACE.md },
});

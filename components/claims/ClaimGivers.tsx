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

interface ClaimGiversProps {
  wish: Wish;
  claim: Claim | null;
  /** The claim's badge is in view, and names up to two givers. */
  hasBadge?: boolean;
}

/** Who gives what, and their note. Nothing for one giver without a note. */
export function ClaimGivers({ wish, claim, hasBadge = false }: ClaimGiversProps): ReactNode {
  if (!claim) return null;
  const parts = partsOf(claim);
  const showsCounts = wish.quantity !== 1 || countTaken(claim.givers) > 1;
  const showsGivers = showsCounts || claim.givers.length > (hasBadge ? 2 : 1) || (claim.open && !claim.mine);
  if (!showsGivers && !claim.note) return null;
  return (
    <Panel style={styles.panel}>
      {showsGivers && (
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

import type { MyClaim } from "@shared/api";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ActionButton } from "@/components/ui/ActionButton";
import { SPACE, TARGET } from "@/constants/metrics";
import type { GiftEntry } from "./giftEntries";
import type { GiftActions } from "./useGiftActions";

interface AfterTheDayProps {
  entry: GiftEntry;
  actions: GiftActions;
  onUnclaim: (claim: MyClaim) => void;
}

/** The three answers about a gift whose occasion has passed. A purchase is unticked before it is unclaimed. */
export function AfterTheDay({ entry, actions, onUnclaim }: AfterTheDayProps): ReactNode {
  const { title, claim, purchased } = entry;
  const answer = { look: "quiet", compact: true, style: styles.answer } as const;
  return (
    <View style={styles.answers}>
      <ActionButton
        title="Given"
        label={`I gave ${title}`}
        onPress={() => actions.setGiven(entry, true)}
        {...answer}
      />
      {!claim?.noLongerNeeded && (
        <ActionButton
          title="Keep for next time"
          label={`Keep ${title} for next time`}
          onPress={() => actions.keep(entry)}
          {...answer}
        />
      )}
      {claim && !purchased && (
        <ActionButton
          title="Unclaim"
          label={`Unclaim ${title}`}
          onPress={() => onUnclaim(claim)}
          {...answer}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  answers: { flexDirection: "row", flexWrap: "wrap", paddingLeft: TARGET },
  answer: { paddingHorizontal: SPACE.sm },
});

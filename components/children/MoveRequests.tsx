import type { Child, Person } from "@shared/api";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ActionButton } from "@/components/ui/ActionButton";
import { Callout } from "@/components/ui/Callout";
import { SPACE } from "@/constants/metrics";
import { useAnswerNamesake } from "@/hooks/resources/childLinks";
import { askToConfirm } from "@/lib/ui/confirmation";
import { ChildLinkSheet } from "./ChildLinkSheet";

/** Shown to parents once someone in a group has said that they are this child. */
export function MoveRequests({ child }: { child: Child }): ReactNode {
  const [isMoving, setMoving] = useState(false);
  const answering = useAnswerNamesake();

  const deny = async ({ id, name }: Person): Promise<void> => {
    const confirmed = await askToConfirm({
      title: `${name} is someone else?`,
      message: `They will see the claims and ideas on ${child.name}'s list, like any other giver.`,
      confirmLabel: "Show them",
    });
    if (confirmed) answering.attempt({ childId: child.id, userId: id, answer: "no" });
  };

  if (child.askedForBy.length === 0) return null;
  return (
    <View style={styles.requests}>
      {child.askedForBy.map((person) => (
        <Callout
          key={person.id}
          ink="child"
          icon="person-add-outline"
          text={`${person.name} has an account, and says this list is theirs.`}
          action={
            <ActionButton
              title="It isn't"
              label={`It isn't ${person.name}'s list`}
              look="quiet"
              compact
              onPress={() => void deny(person)}
            />
          }
        />
      ))}
      <ActionButton title="Move the list" look="outline" onPress={() => setMoving(true)} />
      {isMoving && <ChildLinkSheet child={child} kind="own-account" onClose={() => setMoving(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({ requests: { gap: SPACE.sm, marginTop: SPACE.sm } });

import type { WishList } from "@shared/api";
import { recentOccasionFor } from "@shared/occasions";
import { calendarDate } from "@shared/occurrences";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { ActionButton } from "@/components/ui/ActionButton";
import { Callout } from "@/components/ui/Callout";
import { IconButton } from "@/components/ui/IconButton";
import { useChildren } from "@/hooks/resources/children";
import { useGroupEvents } from "@/hooks/resources/events";
import { useToday } from "@/hooks/ui/useToday";
import { changePreferences, currentPreferences, usePreferences } from "@/lib/session/preferences";

/** Ends the question for the occasions so far. */
export const settleWhatWasReceived = (ownerId: string, today: string): void =>
  changePreferences({ askedWhatReceived: { ...currentPreferences().askedWhatReceived, [ownerId]: today } });

/** Asks after an occasion. It goes by dates alone, so it is the same whatever is claimed. */
export function WhatDidYouGet({ list, onAnswer }: { list: WishList; onAnswer: () => void }): ReactNode {
  const { owner, items } = list;
  const today = useToday();
  const events = useGroupEvents().data ?? [];
  const child = useChildren().data?.find(({ id }) => id === owner.id);
  const askedOn = usePreferences().askedWhatReceived?.[owner.id] ?? "";
  // Every event that an owner sees is in a group of hers.
  const groupIds = owner.type === "child" ? (child?.groupIds ?? []) : events.map(({ groupId }) => groupId);
  const occasion = recentOccasionFor({ id: owner.id, groupIds }, events, today);
  if (!occasion || askedOn > occasion.nextDate) return null;
  if (items.every(({ createdAt }) => calendarDate(new Date(createdAt)) > occasion.nextDate)) return null;
  const [who, whose] = owner.type === "child" ? [owner.name, "their"] : ["you", "your"];
  return (
    <Callout
      ink="accent"
      icon="gift-outline"
      text={`What did ${who} get for ${occasion.type === "birthday" ? `${whose} birthday` : occasion.title}?`}
      action={
        <View style={styles.answers}>
          <ActionButton
            title="Tick off"
            label="Tick off what was received"
            look="neutral"
            compact
            onPress={onAnswer}
          />
          <IconButton
            icon="close"
            label="Don't ask again"
            ink="muted"
            onPress={() => settleWhatWasReceived(owner.id, today)}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({ answers: { flexDirection: "row", marginRight: -12 } });

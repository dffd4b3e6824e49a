import type { OwnerList } from "@shared/api";
import type { ReactNode } from "react";
import { WishCard } from "@/components/lists/WishCard";
import { ActionButton } from "@/components/ui/ActionButton";
import { Callout } from "@/components/ui/Callout";
import { EmptyView } from "@/components/ui/EmptyView";
import { ScreenBody } from "@/components/ui/ScreenBody";
import { useMe } from "@/context/session";
import { useAnswerNamesake } from "@/hooks/resources/childLinks";

/** Stands in for the list of a child who has the viewer's first name, and may be the viewer. */
export function NamesakeList({ list: { owner, items, namesake } }: { list: OwnerList }): ReactNode {
  const userId = useMe().id;
  const answering = useAnswerNamesake();
  const answerButton = (answer: "yes" | "no") => ({
    busy: answering.pendingInput?.answer === answer,
    onPress: (): void => answering.attempt({ childId: owner.id, userId, answer }),
  });

  if (namesake === "yes")
    return (
      <ScreenBody>
        <Callout
          ink="child"
          icon="gift-outline"
          text="We've asked your parents to hand this list over. Not yours after all? Tell them."
        />
        {items.map((wish) => (
          <WishCard key={wish.id} wish={wish} />
        ))}
      </ScreenBody>
    );
  return (
    <ScreenBody>
      <EmptyView
        icon="happy-outline"
        ink="child"
        title="Is this you?"
        message={`A parent keeps this list for ${owner.name}. If it's yours, we won't spoil your surprises.`}
      >
        <ActionButton title="Yes, that's me" {...answerButton("yes")} />
        <ActionButton title="No, someone else" look="outline" {...answerButton("no")} />
      </EmptyView>
    </ScreenBody>
  );
}

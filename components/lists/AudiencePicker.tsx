import type { Audience, Person, Wish } from "@shared/api";
import { useState, type ReactNode } from "react";
import { ActionButton } from "@/components/ui/ActionButton";
import { Sheet } from "@/components/ui/Sheet";
import { AudienceField } from "@/components/wishes/AudienceField";
import { useSetAudiences } from "@/hooks/resources/memberships";
import { useTicks } from "@/hooks/ui/useTicks";
import { useUnsavedInput } from "@/hooks/ui/useUnsavedInput";
import { showToast } from "@/lib/ui/toast";
import { AudienceBadge } from "./AudienceBadge";
import { audienceMark, wishCount } from "./listWords";
import { ModeBar } from "./ModeBar";
import { WishScroller } from "./WishScroller";
import { TickBar, TickCard } from "./WishTicks";

interface AudiencePickerProps {
  owner: Person;
  wishes: (Wish & Partial<Audience>)[];
  onDone: () => void;
}

function AudienceForm({ owner, wishes, onDone }: AudiencePickerProps): ReactNode {
  const setAudiences = useSetAudiences(owner.id);
  const [chosen, setChosen] = useState<Audience>();
  const audience = chosen ?? {
    groupIds: wishes[0]?.groupIds ?? null,
    alsoGroupIds: wishes[0]?.alsoGroupIds ?? [],
    inOtherGroups: wishes.some(({ inOtherGroups }) => inOtherGroups),
  };
  useUnsavedInput(chosen !== undefined && !setAudiences.isSent);
  const save = (): void =>
    setAudiences.attempt({ ...audience, itemIds: wishes.map(({ id }) => id) }, () => {
      showToast(`Saved who sees ${wishCount(wishes.length)}`);
      onDone();
    });
  return (
    <>
      <AudienceField owner={owner} audience={audience} onChange={setChosen} />
      <ActionButton title="Save" busy={setAudiences.isPending} onPress={save} />
    </>
  );
}

/** Gives several wishes one audience. */
export function AudiencePicker({ owner, wishes, onDone }: AudiencePickerProps): ReactNode {
  const ticks = useTicks(wishes);
  const [choosing, setChoosing] = useState(false);
  const count = ticks.ids.length;
  const askFirst = useUnsavedInput(ticks.isChanged);
  return (
    <>
      <ModeBar hint="Tick wishes, then choose who sees them.">
        <ActionButton title="Cancel" look="outline" compact onPress={() => askFirst(onDone)} />
      </ModeBar>
      <WishScroller
        rows={wishes}
        renderRow={(wish) => {
          const audience = { ...wish, groupIds: wish.groupIds ?? null };
          const state = audienceMark(audience);
          return (
            <TickCard
              wish={wish}
              ticks={ticks}
              state={state}
              badges={state && <AudienceBadge audience={audience} />}
            />
          );
        }}
      />
      <TickBar
        all={{ ticked: count === wishes.length, onChange: ticks.setAll }}
        title={count > 0 ? `Choose who sees ${count}` : "Choose who sees them"}
        disabled={count === 0}
        onPress={() => setChoosing(true)}
      />
      <Sheet visible={choosing} title={`For ${wishCount(count)}`} onClose={() => setChoosing(false)}>
        <AudienceForm owner={owner} wishes={wishes.filter(({ id }) => ticks.has(id))} onDone={onDone} />
      </Sheet>
    </>
  );
}

import type { Audience, Person, Wish } from "@shared/api";
import { useState, type ReactNode } from "react";
import { ActionButton } from "@/components/ui/ActionButton";
import { Sheet } from "@/components/ui/Sheet";
import { AudienceField } from "@/components/wishes/AudienceField";
import { useSetAudiences } from "@/hooks/resources/memberships";
import { useTicks } from "@/hooks/ui/useTicks";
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

function AudienceSheet(props: AudiencePickerProps & { onClose: () => void }): ReactNode {
  const { owner, wishes, onDone, onClose } = props;
  const setAudiences = useSetAudiences(owner.id);
  const [audience, setAudience] = useState<Audience>({
    groupIds: wishes[0]?.groupIds ?? null,
    alsoGroupIds: wishes[0]?.alsoGroupIds ?? [],
    inOtherGroups: wishes.some(({ inOtherGroups }) => inOtherGroups),
  });
  const these = wishCount(wishes.length);
  const save = (): void =>
    setAudiences.attempt({ ...audience, itemIds: wishes.map(({ id }) => id) }, () => {
      showToast(`Saved who sees ${these}`);
      onDone();
    });
  return (
    <Sheet visible title={`For ${these}`} onClose={onClose}>
      <AudienceField owner={owner} audience={audience} onChange={setAudience} />
      <ActionButton title="Save" busy={setAudiences.isPending} onPress={save} />
    </Sheet>
  );
}

/** Gives several wishes one audience. */
export function AudiencePicker({ owner, wishes, onDone }: AudiencePickerProps): ReactNode {
  const ticks = useTicks(wishes);
  const [choosing, setChoosing] = useState(false);
  const count = ticks.ids.length;
  return (
    <>
      <ModeBar hint="Tick wishes, then choose who sees them.">
        <ActionButton title="Cancel" look="outline" compact onPress={onDone} />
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
      {choosing && (
        <AudienceSheet
          owner={owner}
          wishes={wishes.filter(({ id }) => ticks.has(id))}
          onDone={onDone}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}

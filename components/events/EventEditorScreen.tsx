import type { GroupEvent } from "@shared/api";
import type { SameOccasion } from "@shared/occasions";
import type { ReactNode } from "react";
import { Callout } from "@/components/ui/Callout";
import { EmptyView } from "@/components/ui/EmptyView";
import { ModalScreen } from "@/components/ui/FormScreen";
import { Loaded } from "@/components/ui/Loaded";
import { useGroupEvents } from "@/hooks/resources/events";
import { useGroups } from "@/hooks/resources/groups";
import { useLatest } from "@/hooks/ui/useLatest";
import { BirthdaySource } from "./BirthdaySource";
import { GroupEventCard } from "./GroupEventCard";
import { GroupEventForm } from "./GroupEventForm";
import { NeedsGroup } from "./NeedsGroup";

function NewEvent({ groupId }: { groupId?: string }): ReactNode {
  const groups = useGroups();
  const all = groups.data ?? [];
  const first = all.find(({ id }) => id === groupId) ?? all[0];
  if (first) return <GroupEventForm firstGroupId={first.id} />;
  return (
    <ModalScreen title="New event" backTo="/events">
      <Loaded query={groups}>{() => <NeedsGroup />}</Loaded>
    </ModalScreen>
  );
}

const inEveryGroup = (birthday: GroupEvent, all: GroupEvent[] = []): SameOccasion<GroupEvent> => [
  birthday,
  ...all.filter(({ fromProfile, personId }) => fromProfile && personId === birthday.personId),
];

function ExistingEvent({ eventId }: { eventId: string }): ReactNode {
  const events = useGroupEvents();
  const current = events.data?.find(({ id }) => id === eventId);
  // The form outlasts its event, so that it neither flickers while deleting nor drops what was typed.
  const edited = useLatest(current?.canEdit ? current : undefined);

  if (edited) return <GroupEventForm event={edited} firstGroupId={edited.groupId} />;
  return (
    <ModalScreen title="Event" backTo="/events">
      <Loaded query={events}>
        {() =>
          current ? (
            <>
              <GroupEventCard events={current.fromProfile ? inEveryGroup(current, events.data) : [current]} />
              {current.fromProfile ? (
                <BirthdaySource event={current} />
              ) : (
                <Callout text="Only the person who added this event, or an admin, can change it." />
              )}
            </>
          ) : (
            <EmptyView
              icon="calendar-outline"
              ink="muted"
              title="This event is gone"
              message="It was deleted, or it belongs to a group that you are not in."
            />
          )
        }
      </Loaded>
    </ModalScreen>
  );
}

/** The form for a new event or one's own, and just the facts for anyone else's. */
export function EventEditorScreen({ eventId, groupId }: { eventId?: string; groupId?: string }): ReactNode {
  return eventId ? <ExistingEvent key={eventId} eventId={eventId} /> : <NewEvent groupId={groupId} />;
}

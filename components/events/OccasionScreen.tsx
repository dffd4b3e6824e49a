import { useState, type ReactNode } from "react";
import { Blank } from "@/components/ui/Blank";
import { Callout } from "@/components/ui/Callout";
import { ModalScreen } from "@/components/ui/FormScreen";
import { Loaded } from "@/components/ui/Loaded";
import { useOccasions } from "@/hooks/events";
import { useGroups } from "@/hooks/groups";
import { NeedsGroup } from "./NeedsGroup";
import { OccasionCard } from "./OccasionCard";
import { OccasionForm } from "./OccasionForm";

function NewOccasion({ groupId }: { groupId?: string }): ReactNode {
  const groups = useGroups();
  const all = groups.data ?? [];
  const first = all.find(({ id }) => id === groupId) ?? all[0];
  if (first) return <OccasionForm firstGroupId={first.id} />;
  return (
    <ModalScreen title="New event" backTo="/events">
      <Loaded query={groups}>{() => <NeedsGroup />}</Loaded>
    </ModalScreen>
  );
}

function ExistingOccasion({ eventId }: { eventId: string }): ReactNode {
  const occasions = useOccasions();
  const current = occasions.data?.find(({ id }) => id === eventId);
  // The form outlasts its event, so that it neither flickers while deleting nor drops what was typed.
  const [edited, setEdited] = useState(current?.canEdit ? current : undefined);
  if (current?.canEdit && !edited) setEdited(current);

  if (edited) return <OccasionForm occasion={edited} firstGroupId={edited.groupId} />;
  return (
    <ModalScreen title="Event" backTo="/events">
      <Loaded query={occasions}>
        {() =>
          current ? (
            <>
              <OccasionCard occasion={current} />
              <Callout text="Only the person who added this event, or an admin, can change it." />
            </>
          ) : (
            <Blank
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
export function OccasionScreen({ eventId, groupId }: { eventId?: string; groupId?: string }): ReactNode {
  return eventId ? <ExistingOccasion key={eventId} eventId={eventId} /> : <NewOccasion groupId={groupId} />;
}

import type { GroupEvent } from "@shared/api";
import type { SameOccasion } from "@shared/occasions";
import type { ReactNode } from "react";
import { FewOfMany } from "@/components/ui/FewOfMany";
import { LinkRow } from "@/components/ui/Rows";
import { Sheet } from "@/components/ui/Sheet";

interface GroupChoiceSheetProps {
  events: SameOccasion<GroupEvent>;
  onChoose: (event: GroupEvent) => void;
  onClose: () => void;
}

/** Leads from an occasion to one group's event for it. */
export function GroupChoiceSheet({ events, onChoose, onClose }: GroupChoiceSheetProps): ReactNode {
  const [{ title }] = events;
  return (
    <Sheet visible title={title} onClose={onClose}>
      <FewOfMany
        searchLabel="Search groups"
        choices={events.map((event) => ({ ...event, name: event.groupName }))}
      >
        {(event) => (
          <LinkRow
            key={event.id}
            icon="people-outline"
            title={event.groupName}
            detail={event.title === title ? undefined : event.title}
            onPress={() => {
              onClose();
              onChoose(event);
            }}
          />
        )}
      </FewOfMany>
    </Sheet>
  );
}

import type { Child, Recipient } from "@shared/api";
import type { ReactNode } from "react";
import { memberInWords } from "@/components/groups/groupWords";
import { AppText } from "@/components/ui/AppText";
import { FewOfMany } from "@/components/ui/FewOfMany";
import { Loaded } from "@/components/ui/Loaded";
import { PersonAvatar } from "@/components/ui/PersonAvatar";
import { LinkRow } from "@/components/ui/Rows";
import { Sheet } from "@/components/ui/Sheet";
import { useAddParent } from "@/hooks/resources/children";
import { useGroup, useGroups } from "@/hooks/resources/groups";
import { usePeople } from "@/hooks/resources/people";
import { useToday } from "@/hooks/ui/useToday";
import { askToConfirm } from "@/lib/ui/confirmation";
import { showToast } from "@/lib/ui/toast";
import { inSeries } from "@/lib/wording/words";
import { coParentQuestion } from "./childWords";

interface CandidateRowProps {
  person: Recipient;
  hasNamesake: boolean;
  busy: boolean;
  onPress: () => void;
}

function CandidateRow({ person, hasNamesake, busy, onPress }: CandidateRowProps): ReactNode {
  const today = useToday();
  const shared = (useGroups().data ?? []).filter(({ id }) => person.groupIds.includes(id));
  const members = useGroup(hasNamesake ? person.groupIds[0] : undefined).data?.members ?? [];
  const member = members.find(({ id }) => id === person.id);
  const groupNames = inSeries(shared.map(({ name }) => name));
  return (
    <LinkRow
      title={person.name}
      detail={member ? `${groupNames}\n${memberInWords(member, members, today)}` : groupNames}
      leading={<PersonAvatar person={person} size={36} />}
      busy={busy}
      onPress={onPress}
    />
  );
}

export function CoParentPicker({ child, onClose }: { child: Child; onClose: () => void }): ReactNode {
  const addParent = useAddParent();

  const choose = async (person: Recipient): Promise<void> => {
    if (await askToConfirm(coParentQuestion(child, person)))
      addParent.attempt({ childId: child.id, userId: person.id }, () => {
        onClose();
        showToast(`${person.name} can now add ${child.name} to their own groups, under Children.`);
      });
  };

  const candidates = (people: Recipient[]): ReactNode => {
    const adults = people.filter(({ id, type }) => type === "user" && !child.parentIds.includes(id));
    if (adults.length === 0)
      return (
        <AppText ink="muted">Nobody else is in your groups. Invite a co-parent by link instead.</AppText>
      );
    return (
      <FewOfMany searchLabel="Search members" choices={adults}>
        {(person) => (
          <CandidateRow
            key={person.id}
            person={person}
            hasNamesake={adults.some(({ id, name }) => name === person.name && id !== person.id)}
            busy={addParent.pendingInput?.userId === person.id}
            onPress={() => void choose(person)}
          />
        )}
      </FewOfMany>
    );
  };

  return (
    <Sheet visible title="Add a co-parent" onClose={onClose}>
      <Loaded query={usePeople()}>{candidates}</Loaded>
    </Sheet>
  );
}

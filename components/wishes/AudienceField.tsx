import type { GroupOverview, OwnWish, Person } from "@shared/api";
import { useState, type ReactNode } from "react";
import { AppText } from "@/components/ui/AppText";
import { Chips } from "@/components/ui/Chips";
import { FewOfMany } from "@/components/ui/FewOfMany";
import { FieldGroup } from "@/components/ui/FieldGroup";
import { Loaded } from "@/components/ui/Loaded";
import { CheckRow } from "@/components/ui/Rows";
import { useChildren } from "@/hooks/resources/children";
import { useGroups } from "@/hooks/resources/groups";

interface AudienceFieldProps {
  owner: Person;
  groupIds: OwnWish["groupIds"];
  onChange: (groupIds: OwnWish["groupIds"]) => void;
}

const AUDIENCES = [
  { value: "all", label: "All groups" },
  { value: "chosen", label: "Chosen groups" },
  { value: "private", label: "Private" },
] as const;
type Audience = (typeof AUDIENCES)[number]["value"];

function GroupChoices({ owner, groupIds, onChange }: AudienceFieldProps): ReactNode {
  const groups = useGroups();
  const child = useChildren().data?.find(({ id }) => id === owner.id);
  const chosenIds = groupIds ?? [];
  // Those ticked on opening come first, or among many groups they could be out of sight.
  const [leadingIds] = useState(chosenIds);
  const choicesAmong = (all: GroupOverview[]): GroupOverview[] =>
    all
      .filter(({ id }) => child?.groupIds.includes(id) ?? true)
      .sort((a, b) => Number(leadingIds.includes(b.id)) - Number(leadingIds.includes(a.id)));
  return (
    <Loaded query={groups}>
      {(all) => (
        <FewOfMany searchLabel="Search groups" choices={choicesAmong(all)}>
          {({ id, name }) => (
            <CheckRow
              key={id}
              title={name}
              checked={chosenIds.includes(id)}
              onChange={(checked) =>
                onChange(checked ? [...chosenIds, id] : chosenIds.filter((other) => other !== id))
              }
            />
          )}
        </FewOfMany>
      )}
    </Loaded>
  );
}

function explain({ owner, groupIds }: AudienceFieldProps, audience: Audience): string {
  const isChild = owner.type === "child";
  if (!groupIds)
    return `Everyone in ${isChild ? `${owner.name}'s` : "your"} groups sees it, also in groups joined later.`;
  if (groupIds.length > 0) return "Only people in the ticked groups see it.";
  const privately = isChild ? `Only ${owner.name}'s parents see it` : "Only you see it";
  return audience === "chosen" ? `${privately} until you tick a group.` : `${privately}.`;
}

/** Which groups see a wish. */
export function AudienceField(props: AudienceFieldProps): ReactNode {
  const { groupIds, onChange } = props;
  // With none ticked yet, "chosen" and "private" are the same list.
  const [isChoosing, setChoosing] = useState(Boolean(groupIds?.length));
  const limited: Audience = isChoosing ? "chosen" : "private";
  const audience = groupIds ? limited : "all";

  function choose(next: Audience): void {
    if (next === audience) return;
    setChoosing(next === "chosen");
    onChange(next === "all" ? null : []);
  }

  return (
    <FieldGroup label="Who can see it">
      <Chips label="Who can see it" options={AUDIENCES} value={audience} onChange={choose} />
      {audience === "chosen" && <GroupChoices {...props} />}
      <AppText kind="detail" ink="muted">
        {explain(props, audience)}
      </AppText>
    </FieldGroup>
  );
}

import type { GroupOverview, OwnWish, Person } from "@shared/api";
import { useState, type ReactNode } from "react";
import { Chips } from "@/components/ui/Chips";
import { Loaded } from "@/components/ui/Loaded";
import { CheckRow, RowGroup } from "@/components/ui/Rows";
import { SearchField } from "@/components/ui/SearchField";
import { Txt } from "@/components/ui/Txt";
import { useChildren } from "@/hooks/children";
import { useGroups } from "@/hooks/groups";
import { FieldGroup } from "./FieldGroup";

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

/** Beyond this many, groups are found by searching. */
const GROUPS_LISTED = 12;

function GroupChoices(props: {
  groups: GroupOverview[];
  chosenIds: string[];
  onChange: (ids: string[]) => void;
}): ReactNode {
  const { groups, chosenIds, onChange } = props;
  const [search, setSearch] = useState("");
  const matches = groups.filter(({ name }) => name.toLowerCase().includes(search.trim().toLowerCase()));
  const listed = matches.filter(({ id }, index) => index < GROUPS_LISTED || chosenIds.includes(id));
  return (
    <>
      {groups.length > GROUPS_LISTED && (
        <SearchField label="Search groups" value={search} onChangeText={setSearch} />
      )}
      {listed.length > 0 && (
        <RowGroup>
          {listed.map(({ id, name }) => (
            <CheckRow
              key={id}
              title={name}
              checked={chosenIds.includes(id)}
              onChange={(checked) =>
                onChange(checked ? [...chosenIds, id] : chosenIds.filter((other) => other !== id))
              }
            />
          ))}
        </RowGroup>
      )}
    </>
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
  const { owner, groupIds, onChange } = props;
  const groups = useGroups();
  const child = useChildren().data?.find(({ id }) => id === owner.id);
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
      {audience === "chosen" && (
        <Loaded query={groups}>
          {(all) => (
            <GroupChoices
              groups={all.filter(({ id }) => child?.groupIds.includes(id) ?? true)}
              chosenIds={groupIds ?? []}
              onChange={onChange}
            />
          )}
        </Loaded>
      )}
      <Txt kind="detail" ink="muted">
        {explain(props, audience)}
      </Txt>
    </FieldGroup>
  );
}

import type { Audience, GroupOverview, Person } from "@shared/api";
import { useState, type ReactNode } from "react";
import { isPrivate } from "@/components/lists/listWords";
import { AppText } from "@/components/ui/AppText";
import { Chips } from "@/components/ui/Chips";
import { FewOfMany } from "@/components/ui/FewOfMany";
import { FieldGroup } from "@/components/ui/FieldGroup";
import { Loaded } from "@/components/ui/Loaded";
import { CheckRow, RowGroup } from "@/components/ui/Rows";
import { useChildren } from "@/hooks/resources/children";
import { useGroups } from "@/hooks/resources/groups";

interface AudienceFieldProps {
  owner: Person;
  audience: Audience;
  onChange: (audience: Audience) => void;
}

const AUDIENCES = [
  { value: "all", label: "All groups" },
  { value: "chosen", label: "Chosen groups" },
  { value: "private", label: "Private" },
] as const;
type Reach = (typeof AUDIENCES)[number]["value"];

function GroupChoices({ owner, audience, onChange }: AudienceFieldProps): ReactNode {
  const groups = useGroups();
  const child = useChildren().data?.find(({ id }) => id === owner.id);
  const chosenIds = audience.groupIds ?? [];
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
                onChange({
                  ...audience,
                  groupIds: checked ? [...chosenIds, id] : chosenIds.filter((other) => other !== id),
                })
              }
            />
          )}
        </FewOfMany>
      )}
    </Loaded>
  );
}

function explain({ owner, audience }: AudienceFieldProps, reach: Reach): string {
  const isChild = owner.type === "child";
  if (!audience.groupIds)
    return `Everyone in ${isChild ? `${owner.name}'s` : "your"} groups sees it, also in groups joined later.`;
  if (!isPrivate(audience)) return "Only people in the ticked groups see it.";
  const privately = isChild ? `Only ${owner.name}'s parents see it` : "Only you see it";
  return reach === "chosen" ? `${privately} until you tick a group.` : `${privately}.`;
}

/** Which groups see a wish. */
export function AudienceField(props: AudienceFieldProps): ReactNode {
  const { audience, onChange } = props;
  // With none ticked yet, "chosen" and "private" are the same list.
  const [isChoosing, setChoosing] = useState(false);
  // Its row stays once shown, so that it can be ticked again.
  const [hadOtherGroups, setHadOtherGroups] = useState(false);
  if (audience.inOtherGroups && !hadOtherGroups) setHadOtherGroups(true);
  const limited: Reach = isChoosing || !isPrivate(audience) ? "chosen" : "private";
  const reach = audience.groupIds ? limited : "all";

  function choose(next: Reach): void {
    if (next === reach) return;
    setChoosing(next === "chosen");
    onChange({ groupIds: next === "all" ? null : [], inOtherGroups: next === "chosen" && hadOtherGroups });
  }

  function tick(next: Audience): void {
    setChoosing(true);
    onChange(next);
  }

  return (
    <FieldGroup label="Who can see it">
      <Chips label="Who can see it" options={AUDIENCES} value={reach} onChange={choose} />
      {reach === "chosen" && <GroupChoices {...props} onChange={tick} />}
      {reach === "chosen" && hadOtherGroups && (
        <RowGroup>
          <CheckRow
            title="Other parent's group"
            detail="You are not in it."
            checked={audience.inOtherGroups === true}
            onChange={(inOtherGroups) => tick({ ...audience, inOtherGroups })}
          />
        </RowGroup>
      )}
      <AppText kind="detail" ink="muted">
        {explain(props, reach)}
      </AppText>
    </FieldGroup>
  );
}

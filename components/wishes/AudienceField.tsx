import type { Audience, GroupOverview, Person } from "@shared/api";
import { useState, type ReactNode } from "react";
import { isPrivate } from "@/components/lists/listWords";
import { AppText } from "@/components/ui/AppText";
import { Chips } from "@/components/ui/Chips";
import { FewOfMany } from "@/components/ui/FewOfMany";
import { FieldGroup } from "@/components/ui/FieldGroup";
import { Loaded } from "@/components/ui/Loaded";
import { CheckRow, RowGroup } from "@/components/ui/Rows";
import { useGroups } from "@/hooks/resources/groups";
import { useGroupsShowing } from "@/hooks/resources/memberships";

interface AudienceFieldProps {
  owner: Person;
  audience: Audience;
  onChange: (audience: Audience) => void;
}

type Reach = "all" | "chosen" | "private";

interface GroupTicksProps {
  groups: GroupOverview[];
  chosenIds: string[];
  onChange: (chosenIds: string[]) => void;
}

function GroupTicks({ groups, chosenIds, onChange }: GroupTicksProps): ReactNode {
  // Those ticked on opening come first, or among many groups they could be out of sight.
  const [leadingIds] = useState(chosenIds);
  const choices = [...groups].sort(
    (a, b) => Number(leadingIds.includes(b.id)) - Number(leadingIds.includes(a.id)),
  );
  return (
    <Loaded query={useGroups()}>
      {() => (
        <FewOfMany searchLabel="Search groups" choices={choices}>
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

function explain({ owner, audience }: AudienceFieldProps, reach: Reach, picks: boolean): string {
  const isChild = owner.type === "child";
  if (!audience.groupIds && picks) return "Your usual groups see it. Tick any others that should.";
  if (!audience.groupIds) return `All ${isChild ? `${owner.name}'s` : "your"} groups see it, now and later.`;
  if (!isPrivate(audience)) return "Only people in the ticked groups see it.";
  const privately = isChild ? `Only ${owner.name}'s parents see it` : "Only you see it";
  return reach === "chosen" ? `${privately} until you tick a group.` : `${privately}.`;
}

/** Which groups see a wish. */
export function AudienceField(props: AudienceFieldProps): ReactNode {
  const { owner, audience, onChange } = props;
  const groups = useGroupsShowing(owner);
  const pickingGroups = owner.type === "user" ? groups.filter(({ shows }) => shows === "picked") : [];
  const picks = pickingGroups.length > 0;
  const options: { value: Reach; label: string }[] = [
    { value: "all", label: picks ? "As usual" : "All groups" },
    { value: "chosen", label: "Chosen groups" },
    { value: "private", label: "Private" },
  ];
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
    // A group that was ticked stays ticked, short of Private.
    const tickedIds = audience.groupIds ?? audience.alsoGroupIds ?? [];
    onChange({
      groupIds: next === "all" ? null : next === "chosen" ? tickedIds : [],
      alsoGroupIds:
        next === "all" ? tickedIds.filter((id) => pickingGroups.some((group) => group.id === id)) : [],
      inOtherGroups: next === "chosen" && hadOtherGroups,
    });
  }

  function tick(next: Audience): void {
    setChoosing(true);
    onChange(next);
  }

  return (
    <FieldGroup label="Who can see it">
      <Chips label="Who can see it" options={options} value={reach} onChange={choose} />
      {reach === "all" && picks && (
        <GroupTicks
          groups={pickingGroups}
          chosenIds={audience.alsoGroupIds ?? []}
          onChange={(alsoGroupIds) => onChange({ ...audience, alsoGroupIds })}
        />
      )}
      {reach === "chosen" && (
        <GroupTicks
          groups={groups}
          chosenIds={audience.groupIds ?? []}
          onChange={(groupIds) => tick({ ...audience, groupIds })}
        />
      )}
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
        {explain(props, reach, picks)}
      </AppText>
    </FieldGroup>
  );
}

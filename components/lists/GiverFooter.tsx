import type { Person } from "@shared/api";
import type { ReactNode } from "react";
import { CopyRow } from "@/components/imports/CopyRow";
import { LinkRow, RowGroup } from "@/components/ui/Rows";
import { openEditor } from "./addresses";
import { NudgeLine, isNudgeAbove, isSparse, type NudgeProps } from "./Nudge";

export function IdeaLink({ owner }: { owner: Person }): ReactNode {
  return (
    <LinkRow
      icon="bulb-outline"
      title="Thought of something else?"
      detail={`${owner.name} won't see it.`}
      onPress={() => openEditor({ ownerId: owner.id, kind: "idea" })}
    />
  );
}

/** What a giver can do when nothing on the list suits. */
export function GiverFooter(props: NudgeProps): ReactNode {
  return (
    <RowGroup>
      {isSparse(props.list) && !isNudgeAbove(props.list) && <NudgeLine {...props} />}
      <IdeaLink owner={props.list.owner} />
      {props.list.items.length > 0 && <CopyRow list={props.list} />}
      {!isSparse(props.list) && <NudgeLine {...props} />}
    </RowGroup>
  );
}

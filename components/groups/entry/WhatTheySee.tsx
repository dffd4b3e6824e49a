import type { ReactNode } from "react";
import { ActionButton } from "@/components/ui/ActionButton";
import { Callout } from "@/components/ui/Callout";
import { FormSection } from "@/components/ui/FormSection";
import { PersonAvatar } from "@/components/ui/PersonAvatar";
import { CheckRow, RowGroup } from "@/components/ui/Rows";
import type { TypedForm } from "@/hooks/mutations/useTypedForm";
import { useChildren } from "@/hooks/resources/children";
import { bindTick, ticksFor } from "@/lib/saving/ticks";
import { ShowsChips } from "../choices/ShowsChips";
import type { EntryChoices } from "./useEntryChoices";

/** Said before creating or joining, with the viewer's children to untick. */
export function WhatTheySee({
  form,
}: {
  form: Pick<TypedForm<object, EntryChoices>, "choices" | "choose">;
}): ReactNode {
  const { data: children = [], isPending, isLoadingError, refetch } = useChildren();
  const { shows } = form.choices;
  const wishes = shows === "all" ? "the wishes that you don't hide" : "the wishes that you pick later";
  return (
    <FormSection
      title="What this group will see"
      explanation={`Your name, your picture and ${wishes}. Never your email address or your other groups.`}
    >
      {/* A group that is kept from one's own wishes does not get one's children unasked. */}
      <ShowsChips
        value={shows}
        onChange={(next) =>
          next !== shows && form.choose({ ...(next === "picked" && ticksFor(children, [])), shows: next })
        }
      />
      {isPending && shows === "all" && (
        <Callout text="Any children of yours are shown too. Wait a moment to choose." />
      )}
      {isLoadingError && (
        <Callout
          ink="warning"
          text="Children's profiles couldn't be loaded, so none of yours would be shown in this group."
          action={<ActionButton title="Retry" look="quiet" compact onPress={() => void refetch()} />}
        />
      )}
      {children.length > 0 && (
        <RowGroup>
          {children.map((child) => {
            const tick = bindTick(form, child.id);
            return (
              <CheckRow
                key={child.id}
                title={child.name}
                detail={tick.checked ? "Their name and wishes are shown" : "Not shown in this group"}
                leading={<PersonAvatar person={child} size={36} />}
                {...tick}
              />
            );
          })}
        </RowGroup>
      )}
    </FormSection>
  );
}

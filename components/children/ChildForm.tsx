import type { Child, GroupOverview } from "@shared/api";
import { readOptionalDate } from "@shared/input/date";
import { readPersonName } from "@shared/input/text";
import type { ReactNode } from "react";
import { CalendarField } from "@/components/ui/CalendarField";
import { FewOfMany } from "@/components/ui/FewOfMany";
import { FormScreen } from "@/components/ui/FormScreen";
import { FormSection } from "@/components/ui/FormSection";
import { CheckRow } from "@/components/ui/Rows";
import { TextField } from "@/components/ui/TextField";
import { useTicks } from "@/components/ui/useTicks";
import { useTypedForm } from "@/hooks/mutations/useTypedForm";
import { useAddChild, useEditChild } from "@/hooks/resources/children";
import { leaveScreen } from "@/lib/ui/navigation";
import { dateAsTyped } from "@/lib/wording/dateWords";
import { Parents } from "./Parents";

interface ChildFormProps {
  title: string;
  /** Left out: a new one. */
  child: Child | undefined;
  groups: GroupOverview[];
}

const ONE_LIST_HINT =
  "If another parent has added this child, ask to be a co-parent instead. Two lists lead to double gifts.";

const backToChildren = (): void => leaveScreen("/children");

export function ChildForm({ title, child, groups }: ChildFormProps): ReactNode {
  const addChild = useAddChild();
  const editChild = useEditChild();
  const { tickedIds, changed, bind } = useTicks(groups, child?.groupIds);
  const form = useTypedForm({
    readers: { name: readPersonName, birthday: readOptionalDate },
    initial: { name: child?.name, birthday: dateAsTyped(child?.birthday) },
    onSubmit: async (values) => {
      if (child)
        await editChild.send({ ...values, childId: child.id, groupIds: changed ? tickedIds : undefined });
      else await addChild.send({ ...values, groupIds: tickedIds });
      backToChildren();
    },
  });
  const consequence = child
    ? " Unticking a group releases its members' claims, unless purchased or seen through another group."
    : "";

  return (
    <FormScreen
      title={title}
      backTo="/children"
      form={form}
      changed={changed}
      submitTitle={child ? "Save" : "Add child"}
      // Below the button, because these changes take effect without it.
      footer={
        child && (
          <Parents child={child} runAndLeave={(request) => form.run(() => request().then(backToChildren))} />
        )
      }
    >
      <TextField
        label="Name"
        autoCapitalize="words"
        autoComplete="off"
        autoFocus={!child}
        hint={child ? undefined : ONE_LIST_HINT}
        {...form.field("name")}
      />
      <CalendarField
        label="Birthday"
        placeholder="9 Mar 2019"
        hint="Optional. Only parents see it."
        {...form.field("birthday")}
      />
      {groups.length > 0 && (
        <FormSection
          title="Groups"
          explanation={`Ticked groups see this child's name and wishes.${consequence}`}
        >
          <FewOfMany searchLabel="Search groups" choices={groups}>
            {(group) => <CheckRow key={group.id} title={group.name} {...bind(group.id)} />}
          </FewOfMany>
        </FormSection>
      )}
    </FormScreen>
  );
}

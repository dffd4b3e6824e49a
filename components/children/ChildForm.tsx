import type { Child, GroupOverview } from "@shared/api";
import { readBirthday } from "@shared/input/date";
import { readPersonName } from "@shared/input/text";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { ShareBirthdaySwitch } from "@/components/events/ShareBirthdaySwitch";
import { CalendarField } from "@/components/ui/CalendarField";
import { FewOfMany } from "@/components/ui/FewOfMany";
import { FormScreen } from "@/components/ui/FormScreen";
import { FormSection } from "@/components/ui/FormSection";
import { CheckRow } from "@/components/ui/Rows";
import { TextField } from "@/components/ui/TextField";
import { useTypedForm } from "@/hooks/mutations/useTypedForm";
import { useAddChild, useEditChild } from "@/hooks/resources/children";
import { bindTick, idsOfTicks, ticksFor } from "@/lib/saving/ticks";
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
  "Has another parent added this child? Ask to be a co-parent, so that there is one list.";

const backToChildren = (): void => leaveScreen("/children");

export function ChildForm({ title, child, groups }: ChildFormProps): ReactNode {
  const addChild = useAddChild();
  const editChild = useEditChild();
  const form = useTypedForm({
    readers: { name: readPersonName, birthday: readBirthday },
    initial: { name: child?.name, birthday: dateAsTyped(child?.birthday) },
    choices: {
      shareBirthday: child?.shareBirthday ?? false,
      ...ticksFor(
        groups,
        child?.groupIds ?? groups.filter(({ shows }) => shows !== "picked").map(({ id }) => id),
      ),
    },
    record: {
      kind: "child",
      id: child?.id,
      nameOf: ({ name }) => `${name}'s profile`,
      reopen: () => router.push({ pathname: "/child", params: { childId: child?.id } }),
      create: (values, key) =>
        addChild.send(
          {
            name: values.name,
            birthday: values.birthday,
            shareBirthday: values.shareBirthday,
            groupIds: idsOfTicks(values, true),
          },
          key,
        ),
      update: (childId, changes, values) => {
        const groupIds = idsOfTicks(changes).length > 0 ? idsOfTicks(values, true) : undefined;
        return editChild.send({
          childId,
          name: changes.name,
          birthday: changes.birthday,
          shareBirthday: changes.shareBirthday,
          groupIds,
        });
      },
    },
    onDone: backToChildren,
  });
  const consequence = child ? " Unticking one can undo claims." : "";

  return (
    <FormScreen
      title={title}
      backTo="/children"
      form={form}
      submitTitle={child ? "Save" : "Add child"}
      footer={
        child && (
          <Parents
            child={child}
            runAndLeave={(request) => form.run(request, { verb: "given up", onDone: backToChildren })}
          />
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
        hint="Optional, and so is the year."
        {...form.field("birthday")}
      />
      {form.texts.birthday.trim() !== "" && (
        <ShareBirthdaySwitch title="Show it in their groups" form={form} />
      )}
      {groups.length > 0 && (
        <FormSection
          title="Groups"
          explanation={`Ticked groups see this child's name and wishes.${consequence}`}
        >
          <FewOfMany searchLabel="Search groups" choices={groups}>
            {(group) => <CheckRow key={group.id} title={group.name} {...bindTick(form, group.id)} />}
          </FewOfMany>
        </FormSection>
      )}
    </FormScreen>
  );
}

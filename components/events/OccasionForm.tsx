import { OCCASION_TYPES, type Child, type Occasion, type OccasionType } from "@shared/api";
import { readDate } from "@shared/input/date";
import { readTitle } from "@shared/input/text";
import { useState, type ReactNode } from "react";
import { namesakeInWords } from "@/components/groups/groupWords";
import { everyoneIn } from "@/components/groups/roster/rosterRows";
import { ActionButton } from "@/components/ui/ActionButton";
import { CalendarField } from "@/components/ui/CalendarField";
import { Callout } from "@/components/ui/Callout";
import { Chips } from "@/components/ui/Chips";
import { FieldGroup } from "@/components/ui/FieldGroup";
import { FormScreen } from "@/components/ui/FormScreen";
import { RowGroup, SwitchRow } from "@/components/ui/Rows";
import { TextField } from "@/components/ui/TextField";
import { useChildren } from "@/hooks/children";
import { useAddOccasion, useDeleteOccasion, useEditOccasion } from "@/hooks/events";
import { useGroup, useGroups } from "@/hooks/groups";
import { useToday } from "@/hooks/useToday";
import { useTypedForm } from "@/hooks/useTypedForm";
import { askToConfirm } from "@/lib/confirmation";
import { refuseIfOffline } from "@/lib/connectivity";
import { dateAsTyped, dateInWords } from "@/lib/dateWords";
import { leaveScreen } from "@/lib/navigation";
import { ChoiceRow } from "./ChoiceRow";
import { choicesDiffer, openingChoices, repeatsByDefault, type OccasionChoices } from "./occasionChoices";
import { TYPE_LOOKS } from "./occasionTypes";

const TYPE_OPTIONS = OCCASION_TYPES.map((value) => ({ value, label: TYPE_LOOKS[value].label }));
const WHOLE_GROUP = { id: null, name: "Nobody in particular" };

interface OccasionFormProps {
  /** Left out for a new event. */
  occasion?: Occasion;
  firstGroupId: string;
}

export function OccasionForm({ occasion, firstGroupId }: OccasionFormProps): ReactNode {
  const today = useToday();
  const add = useAddOccasion();
  const edit = useEditOccasion();
  const remove = useDeleteOccasion();
  const [opening] = useState(() => openingChoices(occasion, firstGroupId));
  const [choices, setChoices] = useState(opening);
  const [yearlyWasSet, setYearlyWasSet] = useState(occasion !== undefined);
  const groups = useGroups();
  const group = useGroup(choices.groupId);
  const child = useChildren().data?.find(({ id }) => id === choices.personId);

  const form = useTypedForm({
    readers: { title: readTitle, date: readDate },
    initial: { title: occasion?.title, date: dateAsTyped(occasion?.date) },
    onSubmit: async (typed) => {
      const input = { ...typed, ...choices };
      await (occasion ? edit.send({ ...input, eventId: occasion.id }) : add.send(input));
      leaveScreen("/events");
    },
  });

  const typedDate = readDate(form.texts.date);
  const fallsOn = (birthday: string): boolean =>
    typedDate.ok && typedDate.value.endsWith(birthday.slice("YYYY".length));
  const choose = (changes: Partial<OccasionChoices>): void => setChoices({ ...choices, ...changes });
  const chooseType = (type: OccasionType): void =>
    choose({ type, yearly: yearlyWasSet ? choices.yearly : repeatsByDefault(type) });
  const takeBirthday = ({ name, birthday }: Child): void => {
    if (!form.texts.title.trim()) form.setText("title", `${name}'s birthday`);
    form.setText("date", dateAsTyped(birthday));
    choose({ type: "birthday", yearly: true });
  };

  function namesakeOf(personId: string | null): string | undefined {
    const members = group.data?.members ?? [];
    const member = members.find(({ id }) => id === personId);
    return member && namesakeInWords(member, members);
  }

  async function askToDelete({ id, groupName }: Occasion): Promise<void> {
    if (refuseIfOffline()) return;
    const confirmed = await askToConfirm({
      title: "Delete this event?",
      message: `It goes for everyone in ${groupName}, and so do its reminders.`,
      confirmLabel: "Delete",
      destructive: true,
    });
    if (confirmed) form.run(() => remove.send(id).then(() => leaveScreen("/events")));
  }

  return (
    <FormScreen
      title={occasion ? "Edit event" : "New event"}
      backTo="/events"
      form={form}
      changed={choicesDiffer(choices, opening)}
      submitTitle="Save event"
      footer={
        occasion && (
          <ActionButton
            title="Delete event"
            look="quietDestructive"
            onPress={() => void askToDelete(occasion)}
          />
        )
      }
    >
      <TextField
        label="Title"
        placeholder="Grandma's birthday"
        autoFocus={!occasion}
        {...form.field("title")}
      />
      <CalendarField label="Date" {...form.field("date")} />
      <FieldGroup label="Type">
        <Chips label="Type" options={TYPE_OPTIONS} value={choices.type} onChange={chooseType} />
      </FieldGroup>
      <RowGroup>
        <SwitchRow
          icon="repeat-outline"
          title="Repeats yearly"
          checked={choices.yearly}
          onChange={(yearly) => {
            setYearlyWasSet(true);
            choose({ yearly });
          }}
        />
        <ChoiceRow
          icon="people-outline"
          title="Group"
          options={groups}
          knownName={occasion?.groupName}
          chosenId={choices.groupId}
          onChoose={(groupId) => groupId !== choices.groupId && choose({ groupId, personId: null })}
        />
        <ChoiceRow
          icon="person-outline"
          title="Person"
          options={{ ...group, data: group.data && [WHOLE_GROUP, ...everyoneIn(group.data)] }}
          knownName={(choices.personId && occasion?.personName) ?? WHOLE_GROUP.name}
          detailOf={namesakeOf}
          chosenId={choices.personId}
          onChoose={(personId) => choose({ personId })}
        />
      </RowGroup>
      {child?.birthday && !fallsOn(child.birthday) ? (
        <Callout
          ink="child"
          icon="balloon-outline"
          text={`${child.name} was born on ${dateInWords(child.birthday, today)}.`}
          action={
            <ActionButton title="Use birthday" look="quiet" compact onPress={() => takeBirthday(child)} />
          }
        />
      ) : null}
    </FormScreen>
  );
}

import { EVENT_TYPES, type Child, type GroupEvent, type GroupEventType } from "@shared/api";
import { readYearlyDate } from "@shared/input/date";
import { readTitle } from "@shared/input/text";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { namesakeInWords } from "@/components/groups/groupWords";
import { everyoneIn } from "@/components/groups/roster/rosterRows";
import { ActionButton } from "@/components/ui/ActionButton";
import { AppText } from "@/components/ui/AppText";
import { CalendarField } from "@/components/ui/CalendarField";
import { Callout } from "@/components/ui/Callout";
import { Chips } from "@/components/ui/Chips";
import { FieldGroup } from "@/components/ui/FieldGroup";
import { FormScreen } from "@/components/ui/FormScreen";
import { RowGroup, SwitchRow } from "@/components/ui/Rows";
import { TextField } from "@/components/ui/TextField";
import { quoted } from "@/components/wishes/quoted";
import { useTypedForm } from "@/hooks/mutations/useTypedForm";
import { useChildren } from "@/hooks/resources/children";
import { useAddEvent, useDeleteEvent, useEditEvent } from "@/hooks/resources/events";
import { useGroup, useGroups } from "@/hooks/resources/groups";
import { useToday } from "@/hooks/ui/useToday";
import { refuseIfOffline } from "@/lib/api/connectivity";
import { askToConfirm } from "@/lib/ui/confirmation";
import { leaveScreen } from "@/lib/ui/navigation";
import { dateAsTyped, dateInWords } from "@/lib/wording/dateWords";
import { ChoiceRow } from "./ChoiceRow";
import { likelyType, repeatsByDefault, storedChoices } from "./eventChoices";
import { TYPE_LOOKS } from "./eventTypes";

const TYPE_OPTIONS = EVENT_TYPES.map((value) => ({ value, label: TYPE_LOOKS[value].label }));
const WHOLE_GROUP = { id: null, name: "Nobody in particular" };

const backToEvents = (): void => leaveScreen("/events");

interface GroupEventFormProps {
  /** Left out for a new event. */
  event?: GroupEvent;
  firstGroupId: string;
}

export function GroupEventForm({ event, firstGroupId }: GroupEventFormProps): ReactNode {
  const today = useToday();
  const add = useAddEvent();
  const edit = useEditEvent();
  const remove = useDeleteEvent();
  const [yearlyWasSet, setYearlyWasSet] = useState(event !== undefined);
  const [typeWasSet, setTypeWasSet] = useState(event !== undefined);
  const form = useTypedForm({
    readers: { title: readTitle, date: readYearlyDate },
    initial: { title: event?.title, date: dateAsTyped(event?.date) },
    choices: storedChoices(event, firstGroupId),
    record: {
      kind: "event",
      id: event?.id,
      nameOf: ({ title }) => quoted(title),
      reopen: () =>
        router.push({ pathname: "/event", params: { eventId: event?.id, groupId: firstGroupId } }),
      create: add.send,
      update: (eventId, changes) => edit.send({ ...changes, eventId }),
    },
    onDone: backToEvents,
  });
  const { choices, choose } = form;
  const groups = useGroups();
  const group = useGroup(choices.groupId);
  const child = useChildren().data?.find(({ id }) => id === choices.personId);

  const typedDate = readYearlyDate(form.texts.date);
  const fallsOn = (birthday: string): boolean =>
    typedDate.ok && typedDate.value.endsWith(birthday.slice("YYYY".length));
  const chooseType = (type: GroupEventType): void => {
    setTypeWasSet(true);
    choose({ type, yearly: yearlyWasSet ? choices.yearly : repeatsByDefault(type) });
  };
  const typeTitle = (title: string): void => {
    form.setText("title", title);
    if (!typeWasSet && likelyType(title) !== likelyType(form.texts.title))
      choose({ type: likelyType(title) });
  };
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

  async function askToDelete({ id, groupName }: GroupEvent): Promise<void> {
    if (refuseIfOffline()) return;
    const confirmed = await askToConfirm({
      title: "Delete this event?",
      message: `It goes for everyone in ${groupName}, and so do its reminders.`,
      confirmLabel: "Delete",
      destructive: true,
    });
    if (confirmed) form.run(() => remove.send(id), { verb: "deleted", onDone: backToEvents });
  }

  return (
    <FormScreen
      title={event ? "Edit event" : "New event"}
      backTo="/events"
      form={form}
      submitTitle="Save event"
      footer={
        event && (
          <ActionButton
            title="Delete event"
            look="quietDestructive"
            onPress={() => void askToDelete(event)}
          />
        )
      }
    >
      <TextField
        label="Title"
        placeholder="Grandma's birthday"
        autoFocus={!event}
        {...form.field("title")}
        onChangeText={typeTitle}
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
          knownName={event?.groupName}
          chosenId={choices.groupId}
          onChoose={(groupId) => groupId !== choices.groupId && choose({ groupId, personId: null })}
        />
        <ChoiceRow
          icon="person-outline"
          title="Person"
          options={{ ...group, data: group.data && [WHOLE_GROUP, ...everyoneIn(group.data)] }}
          knownName={(choices.personId && event?.personName) ?? WHOLE_GROUP.name}
          detailOf={namesakeOf}
          chosenId={choices.personId}
          onChoose={(personId) => choose({ personId })}
        />
      </RowGroup>
      {choices.type === "birthday" && !choices.personId && (
        <AppText kind="detail" ink="muted">
          Choose whose birthday it is, to plan gifts for it.
        </AppText>
      )}
      {child?.birthday && !child.shareBirthday && !fallsOn(child.birthday) ? (
        <Callout
          ink="child"
          icon="balloon-outline"
          text={`${child.name}'s birthday is ${dateInWords(child.birthday, today)}.`}
          action={
            <ActionButton title="Use birthday" look="quiet" compact onPress={() => takeBirthday(child)} />
          }
        />
      ) : null}
    </FormScreen>
  );
}

import { useId, useState } from "react";
import { failedWith, failureText, type FailureCode } from "@/lib/api/failure";
import { hasEdits, shownEntries, type DraftState, type Entries, type RecordWrites } from "@/lib/saving/draft";
import {
  problemsIn,
  readFields,
  type FormValues,
  type Problems,
  type Readers,
  type Texts,
} from "@/lib/saving/fields";
import { forgetSave, isDraftInView, startSave, type Job } from "@/lib/saving/saves";
import { showFailure, showToast } from "@/lib/ui/toast";
import { useIsStillHere } from "../ui/useIsStillHere";
import { useDraft } from "./useDraft";

/** What a form edits. Only changed fields are sent, and a new record is made once however often it is retried. */
interface FormRecord<Values> extends RecordWrites<Values> {
  /** Left out for a new one. */
  id?: string;
  /** Such as "event". A form of the same kind and id takes up a draft that was left. */
  kind: string;
  /** What to call it if the save fails after the form has gone. */
  nameOf: (values: Values) => string;
  reopen?: () => void;
}

interface Ending {
  /** A toast, wherever the person is by then. */
  message?: string;
  /** Runs only if the person is still in the form, so it is the place to navigate. */
  onDone?: (id: string) => void;
}

type FormRecipe<Fields, Choices> = Ending & {
  /** In the order shown, and named as the API names them, so that the server's `details` find their fields. */
  readers: Fields;
  /** The texts as stored. A field follows them until the person changes it. */
  initial?: Partial<Record<keyof Fields, string | null>>;
  /** The same for what is picked and not typed. */
  choices?: Choices;
  /** Refusals that belong beside a field, such as `{ CODE_NOT_FOUND: "code" }`. */
  fieldOfFailure?: Partial<Record<FailureCode, keyof Fields>>;
} & (
    | { record: FormRecord<NoInfer<FormValues<Fields> & Choices>>; onSubmit?: never }
    // For a request that edits no record, such as signing in. Its draft goes with the form.
    | { onSubmit: (values: NoInfer<FormValues<Fields> & Choices>) => Promise<unknown>; record?: never }
  );

/** Spread onto a `TextField` or a `CalendarField`. */
export interface FieldBinding {
  value: string;
  onChangeText: (text: string) => void;
  onSubmitEditing: () => void;
  error: string | undefined;
  /** Changes each time the field should take the focus. */
  focusRequest: number;
}

export interface FormStatus {
  submit: () => void;
  isBusy: boolean;
  /** Whether leaving would lose something entered. */
  isDirty: boolean;
  /** Whether a submit has succeeded. */
  isSaved: boolean;
  /** How much is saved, for the question before discarding. */
  unsavedWarning: string;
  /** A failure that belongs to no one field. */
  failure: string | null;
}

/** Runs another action, such as Delete, as a submit runs. `verb` is as in "wasn't deleted". */
export type RunAction = (action: () => Promise<unknown>, ending: Ending & { verb: string }) => void;

export interface TypedForm<Fields, Choices = object> extends FormStatus {
  field: (name: keyof Fields) => FieldBinding;
  texts: Texts<Fields>;
  setText: (name: keyof Fields, text: string) => void;
  choices: Choices;
  choose: (changes: Partial<Choices>) => void;
  /** Whether the server has the record, or may have. */
  mayExist: boolean;
  clearErrors: () => void;
  run: RunAction;
}

function unsavedWarningOf({ warning, unsure, unanswered, confirmed }: DraftState): string {
  if (warning) return warning;
  if (unsure.length + unanswered.length > 0)
    return "The server did not confirm your save. It may have gone through.";
  return `${Object.keys(confirmed).length > 0 ? "Your latest changes have" : "What you entered here has"} not been saved.`;
}

/** The one way in which forms save. Text is checked by the readers that the server uses too. */
export function useTypedForm<Fields extends Readers, Choices extends object = object>(
  recipe: FormRecipe<Fields, Choices>,
): TypedForm<Fields, Choices> {
  type Values = FormValues<Fields> & Choices;
  const { readers, initial, choices, fieldOfFailure, record, onSubmit } = recipe;
  const names: (keyof Fields)[] = Object.keys(readers);
  const formId = useId();
  const subject = record ? `${record.kind} ${record.id ?? "new"}` : formId;
  const { draft, state, save } = useDraft(subject, record?.id);
  const isStillHere = useIsStillHere();
  const [misread, setMisread] = useState<Problems<Fields>>({});
  const [isSaved, setSaved] = useState(false);
  const [focus, setFocus] = useState<{ name?: keyof Fields; count: number }>({ count: 0 });

  const stored: Entries = {
    ...choices,
    ...Object.fromEntries(names.map((name) => [name, initial?.[name] ?? ""])),
  };
  const shown = shownEntries(state, stored);
  const error = save?.failure?.error;
  const refused = problemsIn<Fields>(error, fieldOfFailure);
  const isInView = (): boolean => isDraftInView(draft) && isStillHere();

  /** Returns whether any of them is about a field of this form. */
  function focusFirst(problems: Problems<Fields>): boolean {
    const first = names.find((name) => problems[name]);
    if (first) setFocus(({ count }) => ({ name: first, count: count + 1 }));
    return first !== undefined;
  }

  function start(verb: string, action: () => Promise<unknown>, { message, onDone }: Ending): void {
    const work: Job["work"] = async () => {
      await action().catch((failure: unknown) => {
        if (isInView()) focusFirst(problemsIn<Fields>(failure, fieldOfFailure));
        if (isInView() && failedWith(failure, "OFFLINE")) showFailure(failure);
        throw failure;
      });
      // What was entered while the request was under way is still to be saved.
      if (isInView() && hasEdits(draft.state.get(), stored)) return;
      setSaved(true);
      if (message) showToast(message);
      if (isInView()) onDone?.(draft.state.get().id ?? "");
    };
    const name = record?.nameOf(readFields(readers, shown).values as Values) ?? "Your request";
    const reopen = verb === "saved" ? record?.reopen : undefined;
    void startSave({
      subject,
      draft,
      job: { name, verb, work, reopen, isFleeting: !record },
    });
  }

  function submit(): void {
    const entries = shownEntries(draft.state.get(), stored);
    const reading = readFields(readers, entries);
    const values = reading.values as Values;
    setMisread(reading.problems);
    if (focusFirst(reading.problems)) return;
    if (record) start("saved", () => draft.save(entries, values, record), recipe);
    else start("carried out", () => onSubmit(values).then(() => draft.confirm(entries)), recipe);
  }

  function setText(name: keyof Fields, text: string): void {
    draft.edit({ [name]: text }, stored);
    setMisread((current) => ({ ...current, [name]: undefined }));
    if (refused[name]) forgetSave(draft);
  }

  const isExplained = failedWith(error, "OFFLINE") || names.some((name) => refused[name]);
  return {
    field: (name) => ({
      value: (shown as Texts<Fields>)[name],
      onChangeText: (text) => setText(name, text),
      onSubmitEditing: submit,
      error: misread[name] ?? refused[name],
      focusRequest: focus.name === name ? focus.count : 0,
    }),
    texts: shown as Texts<Fields>,
    setText,
    choices: shown as Choices,
    choose: (changes) => draft.edit(changes, stored),
    mayExist: state.id !== undefined || state.unanswered.length > 0,
    clearErrors: () => {
      setMisread({});
      if (save?.failure) forgetSave(draft);
    },
    submit,
    run: (action, { verb, ...ending }) => start(verb, () => action().then(() => draft.discard()), ending),
    isBusy: save !== undefined && !save.failure,
    isDirty: hasEdits(state, stored),
    isSaved,
    unsavedWarning: unsavedWarningOf(state),
    failure: save?.failure && !isExplained ? failureText(error) : null,
  };
}

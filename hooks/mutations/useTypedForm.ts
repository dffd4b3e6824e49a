import type { Reader } from "@shared/input/reading";
import { useState } from "react";
import { failedWith, failureText, RequestFailure, type FailureCode } from "@/lib/api/failure";
import { showFailure } from "@/lib/ui/toast";

type Readers = Record<string, Reader<unknown>>;
type Texts<Fields> = Record<keyof Fields, string>;
type Problems<Fields> = Partial<Texts<Fields>>;
export type FormValues<Fields> = {
  [Name in keyof Fields]: Fields[Name] extends Reader<infer Value> ? Value : never;
};

interface FormRecipe<Fields> {
  /** In the order shown, and named as the API names them, so that the server's `details` find their fields. */
  readers: Fields;
  /** Read once. Mount the form after its data has loaded. */
  initial?: Partial<Record<keyof Fields, string | null>>;
  /** Refusals that belong beside a field, such as `{ CODE_NOT_FOUND: "code" }`. */
  fieldOfFailure?: Partial<Record<FailureCode, keyof Fields>>;
  onSubmit: (values: FormValues<Fields>) => Promise<unknown>;
}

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
  /** Whether leaving would lose something typed. */
  isDirty: boolean;
  /** True from a successful submit until the next edit. */
  isSaved: boolean;
  /** A failure that belongs to no one field. */
  failure: string | null;
}

export interface TypedForm<Fields> extends FormStatus {
  field: (name: keyof Fields) => FieldBinding;
  texts: Texts<Fields>;
  setText: (name: keyof Fields, text: string) => void;
  clearErrors: () => void;
  /** Runs another action, such as Delete, as a submit runs: busy meanwhile, and free to leave the screen. */
  run: (action: () => Promise<unknown>) => void;
}

function readFields<Fields extends Readers>(
  readers: Fields,
  texts: Texts<Fields>,
): { values: FormValues<Fields>; problems: Problems<Fields> } {
  const values: Record<string, unknown> = {};
  const problems: Record<string, string> = {};
  for (const [name, read] of Object.entries(readers)) {
    const reading = read(texts[name] ?? "");
    if (reading.ok) values[name] = reading.value;
    else problems[name] = reading.message;
  }
  return { values: values as FormValues<Fields>, problems: problems as Problems<Fields> };
}

function problemsIn<Fields>(
  error: unknown,
  fieldOfFailure: FormRecipe<Fields>["fieldOfFailure"],
): Problems<Fields> {
  if (!(error instanceof RequestFailure)) return {};
  const name = fieldOfFailure?.[error.code];
  if (name) return { [name]: error.message } as Problems<Fields>;
  return (error.code === "INVALID_INPUT" ? error.details : {}) as Problems<Fields>;
}

/** Text fields checked by the readers that the server uses too. A failure keeps what was typed. */
export function useTypedForm<Fields extends Readers>(recipe: FormRecipe<Fields>): TypedForm<Fields> {
  const { readers, initial, fieldOfFailure, onSubmit } = recipe;
  const names: (keyof Fields)[] = Object.keys(readers);
  const [opening] = useState(
    () => Object.fromEntries(names.map((name) => [name, initial?.[name] ?? ""])) as Texts<Fields>,
  );
  const [saved, setSaved] = useState<Texts<Fields> | null>(null);
  const [texts, setTexts] = useState(opening);
  const [problems, setProblems] = useState<Problems<Fields>>({});
  const [failure, setFailure] = useState<string | null>(null);
  const [isBusy, setBusy] = useState(false);
  const [focus, setFocus] = useState<{ name?: keyof Fields; count: number }>({ count: 0 });

  /** Returns whether any of them is about a field of this form. */
  const showProblems = (found: Problems<Fields>): boolean => {
    const first = names.find((name) => found[name]);
    setProblems(found);
    if (first) setFocus(({ count }) => ({ name: first, count: count + 1 }));
    return first !== undefined;
  };

  const showRefusal = (error: unknown): void => {
    if (failedWith(error, "OFFLINE", "CANCELLED")) showFailure(error);
    else if (!showProblems(problemsIn<Fields>(error, fieldOfFailure))) setFailure(failureText(error));
  };

  const run = (action: () => Promise<unknown>): void => {
    if (isBusy) return;
    setBusy(true);
    setFailure(null);
    void action()
      .then(() => setSaved(texts), showRefusal)
      .then(() => setBusy(false));
  };

  const submit = (): void => {
    const reading = readFields(readers, texts);
    if (!showProblems(reading.problems)) run(() => onSubmit(reading.values));
  };

  const setText = (name: keyof Fields, text: string): void => {
    setTexts((current) => ({ ...current, [name]: text }));
    setProblems((current) => ({ ...current, [name]: undefined }));
  };

  return {
    field: (name) => ({
      value: texts[name],
      onChangeText: (text) => setText(name, text),
      onSubmitEditing: submit,
      error: problems[name],
      focusRequest: focus.name === name ? focus.count : 0,
    }),
    texts,
    setText,
    clearErrors: () => {
      setProblems({});
      setFailure(null);
    },
    submit,
    run,
    isBusy,
    isDirty: names.some((name) => texts[name] !== (saved ?? opening)[name]),
    isSaved: saved === texts,
    failure,
  };
}

import type { Reader } from "@shared/input/reading";
import { RequestFailure, type FailureCode } from "../api/failure";
import type { Entries } from "./draft";

export type Readers = Record<string, Reader<unknown>>;
export type Texts<Fields> = Record<keyof Fields, string>;
export type Problems<Fields> = Partial<Texts<Fields>>;
export type FormValues<Fields> = {
  [Name in keyof Fields]: Fields[Name] extends Reader<infer Value> ? Value : never;
};

/** Reads the typed entries, and passes the others through. */
export function readFields<Fields extends Readers>(
  readers: Fields,
  entries: Entries,
): { values: Entries; problems: Problems<Fields> } {
  const values = { ...entries };
  const problems: Record<string, string> = {};
  for (const [name, read] of Object.entries(readers)) {
    const reading = read(entries[name] as string);
    if (reading.ok) values[name] = reading.value;
    else problems[name] = reading.message;
  }
  return { values, problems: problems as Problems<Fields> };
}

/** The parts of a refusal that belong beside a field. */
export function problemsIn<Fields>(
  error: unknown,
  fieldOfFailure: Partial<Record<FailureCode, keyof Fields>> | undefined,
): Problems<Fields> {
  if (!(error instanceof RequestFailure)) return {};
  const name = fieldOfFailure?.[error.code];
  if (name) return { [name]: error.message } as Problems<Fields>;
  return (error.code === "INVALID_INPUT" ? error.details : {}) as Problems<Fields>;
}

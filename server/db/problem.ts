import { SetupError } from "../lib/setup-error";
import { outageOf } from "./outage";

/** Puts a failure of the disk or the database into a sentence for the person who runs the server. */
export function asSetupError(error: unknown, whatFailed: string): SetupError {
  if (error instanceof SetupError) return error;
  // When every address of a host refuses, Node's error has a code and no message.
  const { message, code } = error as NodeJS.ErrnoException;
  const reason = outageOf(error) === "storage" ? "the disk is full" : message || code;
  return new SetupError(`${whatFailed}: ${reason}.`);
}

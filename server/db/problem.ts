import { SetupProblem } from "../lib/setup-problem";
import { outageOf } from "./outage";

/** Puts a failure of the disk or the database into a sentence for the person who runs the server. */
export function asSetupProblem(error: unknown, whatFailed: string): SetupProblem {
  if (error instanceof SetupProblem) return error;
  // When every address of a host refuses, Node's error has a code and no message.
  const { message, code } = error as NodeJS.ErrnoException;
  const reason = outageOf(error) === "storage" ? "the disk is full" : message || code;
  return new SetupProblem(`${whatFailed}: ${reason}.`);
}

import { randomKey } from "../device/randomKey";
import { isTemporary, isWorthRetrying, failedWith } from "./failure";

export type KeyedSender = <T>(submission: unknown, send: (key: string) => Promise<T>) => Promise<T>;

/** Gives each submission an idempotency key, and keeps it for as long as the outcome is unknown. */
export function createKeyedSender(): KeyedSender {
  const unanswered = new Map<string, string>();
  return async (submission, send) => {
    const fingerprint = JSON.stringify([submission]);
    const key = unanswered.get(fingerprint) ?? randomKey();
    unanswered.set(fingerprint, key);
    try {
      const result = await send(key);
      unanswered.delete(fingerprint);
      return result;
    } catch (error) {
      if (!isTemporary(error)) unanswered.delete(fingerprint);
      throw error;
    }
  };
}

const unansweredDeletions = new Set<string>();

/** After a deletion that got no answer, "not found" means that it worked. */
export async function sendDeletion(url: string, send: () => Promise<unknown>): Promise<unknown> {
  const mayBeGone = unansweredDeletions.delete(url);
  try {
    return await send();
  } catch (error) {
    if (mayBeGone && failedWith(error, "NOT_FOUND")) return undefined;
    if (isWorthRetrying(error) || (mayBeGone && failedWith(error, "OFFLINE"))) unansweredDeletions.add(url);
    throw error;
  }
}

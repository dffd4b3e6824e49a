import { randomKey } from "../device/randomKey";
import { isTemporary } from "./failure";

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

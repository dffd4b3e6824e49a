import { failedWith, isWorthRetrying } from "./failure";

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

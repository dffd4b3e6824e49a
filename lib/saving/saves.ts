// Saves that are under way or have failed. They belong to no screen, so closing a form loses nothing.
import { failedWith, failureText, isTemporary } from "../api/failure";
import { activeAccount } from "../session/activeAccount";
import { closeToast, showFailureToast, shownToasts } from "../ui/toast";
import { createStore } from "../utils/store";
import type { Draft } from "./draft";

export interface Job {
  /** What it is about, to start a sentence with. */
  name: string;
  /** As in "wasn't saved". */
  verb: string;
  work: () => Promise<unknown>;
  /** Set for what must not be kept for a retry, such as a password. */
  isFleeting?: boolean;
  /** Opens the form again. */
  reopen?: () => void;
}

/** A draft's latest job. */
export interface Save {
  /** Which form it came from, such as `event <id>`. */
  subject: string;
  draft: Draft;
  job: Job;
  failure?: { error: unknown };
}

export const openSaves = createStore<Save[]>([]);

/** A form that is in front shows its draft's failure itself. Any other failure has a toast. */
const formsInView = new Set<{ draft: Draft }>();
const toastIds = new Map<Draft, number>();
/** By subject: drafts that were given up while the server may hold their changes. */
const abandoned = new Map<string, Draft>();

export const isDraftInView = (draft: Draft): boolean => [...formsInView].some((form) => form.draft === draft);

const saveOf = (draft: Draft): Save | undefined => openSaves.get().find((save) => save.draft === draft);

function withdrawToast(draft: Draft): void {
  const id = toastIds.get(draft);
  toastIds.delete(draft);
  if (id !== undefined) closeToast(id);
}

export function forgetSave(draft: Draft): void {
  withdrawToast(draft);
  openSaves.set(openSaves.get().filter((save) => save.draft !== draft));
}

/** Until the result is called, a form shows this draft. */
export function showDraft(draft: Draft): () => void {
  const form = { draft };
  formsInView.add(form);
  withdrawToast(draft);
  return () => void formsInView.delete(form);
}

/** For a form that closes. Whoever saw its failure and left has given the draft up. */
export function leaveDraft(draft: Draft): void {
  const save = saveOf(draft);
  if (!save?.failure || toastIds.has(draft)) return;
  forgetSave(draft);
  draft.discard();
  if (draft.state.get().unsure.length > 0) abandoned.set(save.subject, draft);
}

/**
 * The draft that a form takes up. A record has one, so that no older save can overtake a newer one. A form for a
 * new record takes up only one that failed: a save that is under way belongs to the record before.
 */
export function draftLeftFor(subject: string, isNew: boolean): Draft | undefined {
  const left = openSaves.get().find((save) => save.subject === subject && (!isNew || save.failure));
  return left?.draft ?? (isNew ? undefined : abandoned.get(subject));
}

function failureInWords({ draft, job: { name, verb } }: Save, error: unknown): string {
  const { warning, unanswered } = draft.state.get();
  if (warning) return `${name}: ${failedWith(error, "OFFLINE") ? warning : failureText(error)}`;
  const isUnsure =
    failedWith(error, "UNREACHABLE", "TIMEOUT", "BAD_REPLY") ||
    (failedWith(error, "OFFLINE") && unanswered.length > 0);
  return `${name} ${isUnsure ? "may not have been" : "wasn't"} ${verb}. ${failureText(error)}`;
}

function announceFailure(save: Save, error: unknown): void {
  const { draft, job } = save;
  const message = failureInWords(save, error);
  if (job.isFleeting) {
    showFailureToast(message);
    return forgetSave(draft);
  }
  const action = (label: string, act: () => void): { label: string; onPress: () => void } => ({
    label,
    onPress: () => {
      toastIds.delete(draft);
      act();
    },
  });
  const retry = isTemporary(error) ? action("Retry", () => void startSave(save)) : undefined;
  toastIds.set(
    draft,
    showFailureToast(message, job.reopen ? action("Open", job.reopen) : retry, { keep: true }),
  );
}

/** Runs a job unless the draft has one under way. It never rejects. */
export async function startSave({ subject, draft, job }: Save): Promise<void> {
  const earlier = saveOf(draft);
  if (earlier && !earlier.failure) return;
  const save = { subject, draft, job };
  withdrawToast(draft);
  openSaves.set([...openSaves.get().filter((other) => other !== earlier), save]);
  try {
    await job.work();
    forgetSave(draft);
  } catch (error) {
    if (failedWith(error, "CANCELLED", "UNAUTHENTICATED") || saveOf(draft) !== save) return forgetSave(draft);
    openSaves.set(openSaves.get().map((other) => (other === save ? { ...save, failure: { error } } : other)));
    if (!isDraftInView(draft)) announceFailure(save, error);
  }
}

// A toast that closes without its action was dismissed. The action runs just after the closing.
shownToasts.watch(() =>
  queueMicrotask(() => {
    for (const [draft, id] of toastIds)
      if (!shownToasts.get().some((toast) => toast.id === id)) {
        toastIds.delete(draft);
        leaveDraft(draft);
      }
  }),
);

// Nothing that one person typed stays for the next.
let typistId = activeAccount.get()?.userId;
activeAccount.watch(() => {
  if (activeAccount.get()?.userId === typistId) return;
  typistId = activeAccount.get()?.userId;
  openSaves.get().forEach(({ draft }) => forgetSave(draft));
  abandoned.clear();
});

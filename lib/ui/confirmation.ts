import { createStore } from "../utils/store";

export interface Question {
  title: string;
  /** What will happen. */
  message?: string;
  /** A tick box, unticked at first. */
  option?: { label: string; onChange: (checked: boolean) => void };
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

export const openQuestion = createStore<(Question & { resolve: (confirmed: boolean) => void }) | null>(null);

export function answerQuestion(confirmed: boolean): void {
  const question = openQuestion.get();
  openQuestion.set(null);
  question?.resolve(confirmed);
}

/** Asks in the app's own dialog, since `Alert.alert` does nothing on the web. */
export function askToConfirm(question: Question): Promise<boolean> {
  answerQuestion(false);
  return new Promise((resolve) => openQuestion.set({ ...question, resolve }));
}

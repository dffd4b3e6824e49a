import { splitQuickWish } from "@shared/input/wish-line";
import { useState } from "react";
import { AccessibilityInfo } from "react-native";
import { randomKey } from "@/lib/device/randomKey";
import { isCorrection } from "@/lib/saving/correction";
import { Draft } from "@/lib/saving/draft";
import { openSaves, startSave } from "@/lib/saving/saves";
import { useStoreValue } from "@/lib/utils/store";
import { readLinks } from "../resources/linkDetails";
import { useAddWish, useEditWish } from "../resources/wishes";

interface QuickWishes {
  text: string;
  type: (text: string) => void;
  /** Empties the bar at once, for the next wish. `name` is what to call this one if it fails. */
  add: (name: string) => void;
  isBusy: boolean;
}

const typedFor = new WeakMap<Draft, string>();
/** Wishes go one after another, so that the list keeps the order they were typed in. */
let queue: Promise<unknown> = Promise.resolve();

/** A wish that fails comes back into the bar. Correcting it there changes that wish, which may have been saved. */
export function useQuickWishes(ownerId: string, onAdded: (itemId: string) => void): QuickWishes {
  const addWish = useAddWish();
  const editWish = useEditWish();
  const subject = `quick wish for ${ownerId}`;
  const saves = useStoreValue(openSaves).filter((save) => save.subject === subject);
  const failures = saves.filter(({ failure }) => failure);
  const [bar, setBar] = useState<{ text: string; draft?: Draft }>({ text: "" });
  const [seen, setSeen] = useState<unknown[]>([]);

  const unseen = failures.find((save) => !seen.includes(save));
  if (unseen) {
    setSeen(failures);
    if (bar.text === "") setBar({ text: typedFor.get(unseen.draft) ?? "", draft: unseen.draft });
  }
  const isRetried = saves.some(({ draft, failure }) => draft === bar.draft && !failure);
  if (isRetried && bar.draft && bar.text === typedFor.get(bar.draft)) setBar({ text: "" });

  function add(name: string): void {
    const { text } = bar;
    const sameWords = failures.find(({ draft }) => typedFor.get(draft) === text);
    const draft = bar.draft ?? sameWords?.draft ?? new Draft(randomKey);
    // A retry of it is under way, and the correction stays in the bar until that has ended.
    if (isRetried) return;
    const values = { ...splitQuickWish(text) };
    const send = (): Promise<string> =>
      draft.save(values, values, {
        create: (wish, key) => addWish.send({ ownerId, ...wish }, key),
        update: (itemId, changes) => editWish.send({ ownerId, itemId, changes }),
      });
    const work = async (): Promise<void> => {
      const sending = queue.then(send);
      queue = sending.catch(() => undefined);
      const id = await sending;
      readLinks(ownerId, [{ id, ...values }], text);
      onAdded(id);
      AccessibilityInfo.announceForAccessibility(`Added ${values.title}`);
    };
    typedFor.set(draft, text);
    draft.edit(values, {});
    setBar({ text: "" });
    void startSave({ subject, draft, job: { name, verb: "added", work } });
  }

  return {
    text: bar.text,
    type: (text) => setBar({ text, draft: text && isCorrection(bar.text, text) ? bar.draft : undefined }),
    add,
    isBusy: saves.length > failures.length,
  };
}

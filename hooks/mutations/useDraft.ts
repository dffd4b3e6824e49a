import { useFocusEffect } from "expo-router";
import { useCallback, useEffect, useState } from "react";
import { randomKey } from "@/lib/device/randomKey";
import { Draft, type DraftState } from "@/lib/saving/draft";
import { leaveDraft, openSaves, showDraft, type Save } from "@/lib/saving/saves";
import { useStoreValue } from "@/lib/utils/store";

/**
 * A record has one draft, so that no older save can overtake a newer one. A form for a new record takes up only
 * a draft that failed: one that is under way belongs to the record before.
 */
function draftFor(subject: string, id: string | undefined): Draft {
  const left = openSaves.get().find((save) => save.subject === subject && (id ?? save.failure));
  return left?.draft ?? new Draft(randomKey, id);
}

/** A form's draft and its latest save, both of which outlive the form. */
export function useDraft(subject: string, id?: string): { draft: Draft; state: DraftState; save?: Save } {
  const [draft] = useState(() => draftFor(subject, id));
  useFocusEffect(useCallback(() => showDraft(draft), [draft]));
  useEffect(() => () => leaveDraft(draft), [draft]);
  const save = useStoreValue(openSaves).find((open) => open.draft === draft);
  return { draft, state: useStoreValue(draft.state), save };
}

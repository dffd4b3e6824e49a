import { useFocusEffect } from "expo-router";
import { useCallback, useEffect, useState } from "react";
import { randomKey } from "@/lib/device/randomKey";
import { Draft, type DraftState } from "@/lib/saving/draft";
import { draftLeftFor, leaveDraft, openSaves, showDraft, type Save } from "@/lib/saving/saves";
import { useStoreValue } from "@/lib/utils/store";

/** A form's draft and its latest save, both of which outlive the form. */
export function useDraft(subject: string, id?: string): { draft: Draft; state: DraftState; save?: Save } {
  const [draft] = useState(() => draftLeftFor(subject, id === undefined) ?? new Draft(randomKey, id));
  useFocusEffect(useCallback(() => showDraft(draft), [draft]));
  useEffect(() => () => leaveDraft(draft), [draft]);
  const save = useStoreValue(openSaves).find((open) => open.draft === draft);
  return { draft, state: useStoreValue(draft.state), save };
}

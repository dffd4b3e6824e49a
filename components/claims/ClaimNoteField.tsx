import { readClaimNote } from "@shared/input/text";
import { useEffect, useEffectEvent, type ReactNode } from "react";
import { ActionButton } from "@/components/ui/ActionButton";
import { TextField } from "@/components/ui/TextField";
import { useTypedForm } from "@/hooks/mutations/useTypedForm";
import { useChangeClaim } from "@/hooks/resources/claims";
import type { WishRef } from "@/hooks/resources/wishes";
import { useUnsavedInput } from "@/hooks/ui/useUnsavedInput";

const READERS = { note: readClaimNote };

export function ClaimNoteField({ wish, note }: { wish: WishRef; note: string | null }): ReactNode {
  const changing = useChangeClaim();
  const form = useTypedForm({
    readers: READERS,
    initial: { note },
    record: {
      kind: "claim note",
      id: wish.itemId,
      nameOf: () => "Your note",
      update: (_, changes) => changing.send({ ...wish, ...changes }),
    },
    message: "Note saved",
  });
  // Closing the sheet saves the note, so only one that cannot be saved is worth a question.
  const reading = readClaimNote(form.texts.note);
  useUnsavedInput(!reading.ok, reading.ok ? undefined : `Your note can't be saved. ${reading.message}`);
  const saveWhatIsLeft = useEffectEvent(() => form.isDirty && !form.isBusy && form.submit());
  useEffect(() => () => void saveWhatIsLeft(), []);

  const field = form.field("note");
  return (
    <TextField
      label="Note for other givers"
      placeholder="Such as “ordered the blue one”"
      returnKeyType="done"
      {...field}
      error={field.error ?? form.failure ?? undefined}
      trailing={
        form.isDirty && (
          <ActionButton
            title="Save"
            label="Save note"
            look="quiet"
            compact
            busy={form.isBusy}
            onPress={form.submit}
          />
        )
      }
    />
  );
}

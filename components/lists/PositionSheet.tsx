import { accept, reject, type Reading } from "@shared/input/reading";
import type { ReactNode } from "react";
import { ActionButton } from "@/components/ui/ActionButton";
import { Sheet } from "@/components/ui/Sheet";
import { TextField } from "@/components/ui/TextField";
import { quoted } from "@/components/wishes/quoted";
import { useTypedForm } from "@/hooks/mutations/useTypedForm";

interface PositionSheetProps {
  title: string;
  count: number;
  onMove: (index: number) => void;
  onClose: () => void;
}

function readIndex(typed: string, count: number): Reading<number> {
  const position = Number(typed);
  const onList = Number.isInteger(position) && position >= 1 && position <= count;
  return onList ? accept(position - 1) : reject(`Enter a number from 1 to ${count}.`);
}

/** Sends a wish far up or down in one step. */
export function PositionSheet({ title, count, onMove, onClose }: PositionSheetProps): ReactNode {
  function moveTo(index: number): void {
    onClose();
    onMove(index);
  }
  const form = useTypedForm({
    readers: { index: (typed: string) => readIndex(typed, count) },
    onSubmit: async ({ index }) => moveTo(index),
  });
  return (
    <Sheet visible title={`Move ${quoted(title)}`} onClose={onClose}>
      <TextField label="Position" hint={`From 1 to ${count}.`} inputMode="numeric" {...form.field("index")} />
      <ActionButton title="Move" onPress={form.submit} />
      <ActionButton title="Move to the top" icon="arrow-up" look="quiet" onPress={() => moveTo(0)} />
    </Sheet>
  );
}

import { asOneLine, readTitle } from "@shared/input/text";
import { isSeveralWishes, splitQuickWish } from "@shared/input/wish-line";
import { useRef, useState, type ReactNode } from "react";
import { StyleSheet, View, type TextInput } from "react-native";
import { openImport } from "@/components/imports/pastedList";
import { ActionButton } from "@/components/ui/ActionButton";
import { Callout } from "@/components/ui/Callout";
import { PasteBox } from "@/components/ui/PasteBox";
import { useIsLargeText } from "@/components/ui/screenSize";
import { quoted } from "@/components/wishes/quoted";
import { SPACE } from "@/constants/metrics";
import { useHandedOverChildId } from "@/context/session";
import { useQuickWishes } from "@/hooks/mutations/useQuickWishes";
import { useUnsavedInput } from "@/hooks/ui/useUnsavedInput";
import { refuseIfOffline } from "@/lib/api/connectivity";

interface QuickAddProps {
  ownerId: string;
  onAdded: (itemId: string) => void;
}

/**
 * A title or a shop's text, then Enter. The bar empties at once for the next wish; a failure brings the text back.
 * A pasted list opens its preview instead.
 */
export function QuickAdd({ ownerId, onAdded }: QuickAddProps): ReactNode {
  const { text, type, add, isBusy } = useQuickWishes(ownerId, onAdded);
  const largeText = useIsLargeText();
  const input = useRef<TextInput>(null);
  const [problem, setProblem] = useState<string>();
  const isChild = useHandedOverChildId() !== undefined;
  useUnsavedInput(text.trim() !== "", "The wish that you typed has not been added.");

  function change(typed: string): void {
    setProblem(undefined);
    if (!isSeveralWishes(typed)) return type(/[\t\r\n]/.test(typed) ? asOneLine(typed) : typed);
    if (isChild) return setProblem("Add one wish at a time.");
    type("");
    input.current?.blur();
    openImport(ownerId, typed);
  }

  function submit(): void {
    input.current?.focus();
    if (text.trim() === "" || refuseIfOffline()) return;
    const title = readTitle(splitQuickWish(text).title);
    if (title.ok) add(quoted(title.value));
    else setProblem(title.message);
  }

  return (
    <View style={styles.bar}>
      <PasteBox
        ref={input}
        label="Add a wish"
        placeholder={largeText ? "Add a wish" : "Add a wish or paste a link"}
        enterKeyHint="done"
        value={text}
        invalid={problem !== undefined}
        onChangeText={change}
        onSubmitEditing={submit}
        trailing={
          <ActionButton title="Add" look="quiet" compact busy={isBusy && text === ""} onPress={submit} />
        }
      />
      {problem && <Callout ink="danger" text={problem} />}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: SPACE.sm, paddingHorizontal: SPACE.gutter, paddingVertical: SPACE.xs },
});

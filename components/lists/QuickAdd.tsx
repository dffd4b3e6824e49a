import { readTitle } from "@shared/input/text";
import { splitQuickWish } from "@shared/input/wish-line";
import { useRef, useState, type ReactNode } from "react";
import { StyleSheet, View, type TextInput } from "react-native";
import { ActionButton } from "@/components/ui/ActionButton";
import { Callout } from "@/components/ui/Callout";
import { InputBox } from "@/components/ui/InputBox";
import { useIsLargeText } from "@/components/ui/screenSize";
import { quoted } from "@/components/wishes/quoted";
import { SPACE } from "@/constants/metrics";
import { useQuickWishes } from "@/hooks/mutations/useQuickWishes";
import { refuseIfOffline } from "@/lib/api/connectivity";

interface QuickAddProps {
  ownerId: string;
  onAdded: (itemId: string) => void;
}

/** A title or a shop's text, then Enter. The bar empties at once for the next wish; a failure brings the text back. */
export function QuickAdd({ ownerId, onAdded }: QuickAddProps): ReactNode {
  const { text, type, add, isBusy } = useQuickWishes(ownerId, onAdded);
  const largeText = useIsLargeText();
  const input = useRef<TextInput>(null);
  const [problem, setProblem] = useState<string>();

  function submit(): void {
    input.current?.focus();
    if (text.trim() === "" || refuseIfOffline()) return;
    const title = readTitle(splitQuickWish(text).title);
    if (title.ok) add(quoted(title.value));
    else setProblem(title.message);
  }

  return (
    <View style={styles.bar}>
      <InputBox
        ref={input}
        label="Add a wish"
        placeholder={largeText ? "Add a wish" : "Add a wish or paste a link"}
        enterKeyHint="done"
        value={text}
        invalid={problem !== undefined}
        onChangeText={(typed) => {
          type(typed);
          setProblem(undefined);
        }}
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

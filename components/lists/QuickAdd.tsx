import { splitQuickWish } from "@shared/input/link";
import { readTitle } from "@shared/input/text";
import { useRef, useState, type ReactNode } from "react";
import { AccessibilityInfo, ScrollView, StyleSheet, View, type TextInput } from "react-native";
import { ActionButton } from "@/components/ui/ActionButton";
import { Callout } from "@/components/ui/Callout";
import { IconButton } from "@/components/ui/IconButton";
import { InputBox } from "@/components/ui/InputBox";
import { useIsLargeText } from "@/components/ui/screenSize";
import { quoted } from "@/components/wishes/quoted";
import { SPACE } from "@/constants/metrics";
import { useAddWish } from "@/hooks/resources/wishes";
import { refuseIfOffline } from "@/lib/api/connectivity";
import { failureText } from "@/lib/api/failure";

interface QuickAddProps {
  ownerId: string;
  onAdded: (itemId: string) => void;
}

interface Unsaved {
  typed: string;
  cause: string;
}

/** A title or a shop's text, then Enter. The bar empties at once for the next wish; a failure brings the text back. */
export function QuickAdd({ ownerId, onAdded }: QuickAddProps): ReactNode {
  const addWish = useAddWish();
  const largeText = useIsLargeText();
  const input = useRef<TextInput>(null);
  const lastSend = useRef<Promise<void>>(undefined);
  const [text, setText] = useState("");
  const [problem, setProblem] = useState<string>();
  const [unsaved, setUnsaved] = useState<Unsaved[]>([]);
  const dismiss = (typed: string): void => setUnsaved((all) => all.filter((one) => one.typed !== typed));

  async function save(typed: string): Promise<void> {
    try {
      const wish = await addWish.send({ ownerId, ...splitQuickWish(typed) });
      AccessibilityInfo.announceForAccessibility(`Added ${wish.title}`);
      onAdded(wish.id);
    } catch (error) {
      setText((current) => current || typed);
      setUnsaved((all) => [
        ...all.filter((one) => one.typed !== typed),
        { typed, cause: failureText(error) },
      ]);
    }
  }

  function add(typed: string): void {
    input.current?.focus();
    if (typed.trim() === "" || refuseIfOffline()) return;
    const title = readTitle(splitQuickWish(typed).title);
    if (!title.ok) return setProblem(title.message);
    setText((current) => (current === typed ? "" : current));
    dismiss(typed);
    // One after another, so that the list keeps the order they were typed in.
    lastSend.current = Promise.resolve(lastSend.current).then(() => save(typed));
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
          setText(typed);
          setProblem(undefined);
        }}
        onSubmitEditing={() => add(text)}
        trailing={
          <ActionButton
            title="Add"
            look="quiet"
            compact
            busy={addWish.isPending && text === ""}
            onPress={() => add(text)}
          />
        }
      />
      {/* The bar stays put above the list, so what it has to say scrolls on a small screen. */}
      <ScrollView keyboardShouldPersistTaps="handled" style={styles.notes}>
        {problem && (
          <View style={styles.note}>
            <Callout ink="danger" text={problem} />
          </View>
        )}
        {unsaved.map(({ typed, cause }) => (
          <View key={typed} style={styles.note}>
            <Callout
              ink="danger"
              text={`${quoted(splitQuickWish(typed).title)} wasn't added. ${cause}`}
              action={
                <View style={styles.choices}>
                  <ActionButton title="Retry" look="quietDestructive" compact onPress={() => add(typed)} />
                  <IconButton icon="close" label="Dismiss" ink="muted" onPress={() => dismiss(typed)} />
                </View>
              }
            />
          </View>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexShrink: 1, paddingHorizontal: SPACE.gutter, paddingVertical: SPACE.xs },
  notes: { flexGrow: 0 },
  note: { marginTop: SPACE.sm },
  choices: { flexDirection: "row", marginRight: -SPACE.md },
});

import { useIsFocused, type Href } from "expo-router";
import type { ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { SPACE } from "@/constants/metrics";
import { MOST_SCALE } from "@/constants/typography";
import type { FormStatus } from "@/hooks/mutations/useTypedForm";
import { useUnsavedForm } from "@/hooks/ui/useUnsavedInput";
import { leaveScreen } from "@/lib/ui/navigation";
import { shownToasts } from "@/lib/ui/toast";
import { useStoreValue } from "@/lib/utils/store";
import { ActionButton } from "./ActionButton";
import { AppText } from "./AppText";
import { Callout } from "./Callout";
import { column } from "./column";
import { HasGutters } from "./gutters";
import { IconButton } from "./IconButton";
import { KeyboardScroll } from "./KeyboardScroll";
import { OverlayLayer } from "./Overlays";
import { ScreenFrame } from "./ScreenFrame";
import { useIsShort } from "./screenSize";
import { useKeyboardHeight } from "./useKeyboardHeight";

interface ModalScreenProps {
  title: string;
  /** Where Close leads when the screen was opened by link. */
  backTo?: Href;
  children?: ReactNode;
}

interface FormScreenProps extends ModalScreenProps {
  form: FormStatus;
  submitTitle: string;
  /** Below the fields, such as Delete. */
  footer?: ReactNode;
}

/** The frame of a modal route. By itself it holds a form's spinner or error while its data loads. */
export function ModalScreen({
  title,
  backTo,
  children,
  pinned,
}: ModalScreenProps & { pinned?: ReactNode }): ReactNode {
  const focused = useIsFocused();
  return (
    <ScreenFrame title={title}>
      <View style={[column.form, styles.header]}>
        <AppText kind="heading" level={1} maxFontSizeMultiplier={MOST_SCALE.frame} style={column.fill}>
          {title}
        </AppText>
        <IconButton icon="close" label="Close" onPress={() => leaveScreen(backTo)} />
      </View>
      <KeyboardScroll
        style={pinned ? styles.abovePinned : undefined}
        contentContainerStyle={[column.form, styles.fields]}
      >
        <HasGutters value>{children}</HasGutters>
      </KeyboardScroll>
      {pinned}
      {focused && <OverlayLayer />}
    </ScreenFrame>
  );
}

/** The button and its failure stay in view however long the form is, and above a phone's keyboard. */
function SubmitBar({ form, title }: { form: FormStatus; title: string }): ReactNode {
  const covered = useKeyboardHeight() - useSafeAreaInsets().bottom;
  // Toasts lie beneath the bar, and clear the keyboard themselves.
  const hasToasts = useStoreValue(shownToasts).length > 0;
  const lift = useIsShort() || hasToasts ? 0 : Math.max(0, covered);
  return (
    <View style={[column.form, styles.bar, { marginBottom: lift }]}>
      {form.failure !== null && (
        <ScrollView style={styles.abovePinned}>
          <Callout ink="danger" text={form.failure} />
        </ScrollView>
      )}
      <ActionButton title={title} busy={form.isBusy} onPress={form.submit} />
    </View>
  );
}

/** A modal form with one button. It asks before discarding. */
export function FormScreen({ form, submitTitle, footer, children, ...frame }: FormScreenProps): ReactNode {
  useUnsavedForm(form);
  return (
    <ModalScreen {...frame} pinned={<SubmitBar form={form} title={submitTitle} />}>
      {children}
      {footer}
    </ModalScreen>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", paddingVertical: SPACE.md, paddingRight: SPACE.sm },
  fields: { flexGrow: 1, gap: SPACE.lg, paddingTop: SPACE.xs, paddingBottom: SPACE.md },
  abovePinned: { flexGrow: 0 },
  bar: { maxHeight: "50%", gap: SPACE.sm, paddingVertical: SPACE.sm },
});

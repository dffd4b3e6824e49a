import { useIsFocused, useNavigation, type Href } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { SPACE } from "@/constants/metrics";
import { MOST_SCALE } from "@/constants/typography";
import type { FormStatus } from "@/hooks/mutations/useTypedForm";
import { askToConfirm } from "@/lib/ui/confirmation";
import { leaveScreen } from "@/lib/ui/navigation";
import { ActionButton } from "./ActionButton";
import { AppText } from "./AppText";
import { Callout } from "./Callout";
import { column } from "./column";
import { HasGutters } from "./gutters";
import { IconButton } from "./IconButton";
import { KeyboardScroll } from "./KeyboardScroll";
import { OverlayLayer } from "./Overlays";
import { ScreenFrame } from "./ScreenFrame";

interface ModalScreenProps {
  title: string;
  /** Where Close leads when the screen was opened by link. */
  backTo?: Href;
  children?: ReactNode;
}

interface FormScreenProps extends ModalScreenProps {
  form: FormStatus;
  submitTitle: string;
  /** Whether something that is not one of the form's text fields has changed, such as a photo. */
  changed?: boolean;
  /** Below the button, such as Delete. */
  footer?: ReactNode;
}

/** The frame of a modal route. By itself it holds a form's spinner or error while its data loads. */
export function ModalScreen({ title, backTo, children }: ModalScreenProps): ReactNode {
  const focused = useIsFocused();
  return (
    <ScreenFrame title={title}>
      <View style={[column.form, styles.header]}>
        <AppText kind="heading" level={1} maxFontSizeMultiplier={MOST_SCALE.frame} style={column.fill}>
          {title}
        </AppText>
        <IconButton icon="close" label="Close" onPress={() => leaveScreen(backTo)} />
      </View>
      <KeyboardScroll contentContainerStyle={[column.form, styles.fields]}>
        <HasGutters value>{children}</HasGutters>
      </KeyboardScroll>
      {focused && <OverlayLayer />}
    </ScreenFrame>
  );
}

/** A modal form with one full-width button. It asks before discarding, except while its own action leaves. */
export function FormScreen({
  form,
  submitTitle,
  changed = false,
  footer,
  children,
  ...frame
}: FormScreenProps): ReactNode {
  const navigation = useNavigation();

  usePreventRemove((form.isDirty || changed) && !form.isBusy && !form.isSaved, ({ data }) => {
    void askToConfirm({
      title: "Discard your changes?",
      message: "What you entered here has not been saved.",
      confirmLabel: "Discard",
      cancelLabel: "Keep editing",
      destructive: true,
    }).then((discard) => discard && navigation.dispatch(data.action));
  });

  return (
    <ModalScreen {...frame}>
      {children}
      {form.failure !== null && <Callout ink="danger" text={form.failure} />}
      <ActionButton title={submitTitle} busy={form.isBusy} onPress={form.submit} style={styles.submit} />
      {footer}
    </ModalScreen>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: "row", alignItems: "center", paddingVertical: SPACE.md, paddingRight: SPACE.sm },
  fields: { flexGrow: 1, gap: SPACE.lg, paddingTop: SPACE.xs, paddingBottom: SPACE.section },
  submit: { marginTop: SPACE.sm },
});

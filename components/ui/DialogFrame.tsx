import { useLayoutEffect, type ReactNode } from "react";
import { KeyboardAvoidingView, Modal, Platform, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { RADIUS, SPACE, TARGET, WIDTH } from "@/constants/metrics";
import { RAISED_SHADOW } from "@/constants/palette";
import { MOST_SCALE } from "@/constants/typography";
import { usePalette } from "@/context/appearance";
import { guardLastTap } from "@/lib/ui/tapGuard";
import { AppText } from "./AppText";
import { HasGutters } from "./gutters";
import { IconButton } from "./IconButton";
import { useIsWide } from "./screenSize";
import { TOAST_ROOM } from "./ToastBar";

export interface DialogProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** The native modal around a `DialogFrame`. Escape and Android's Back close it. */
export function DialogModal({
  title,
  onClose,
  children,
  covered,
}: Omit<DialogFrameProps, "above">): ReactNode {
  return (
    <Modal
      transparent
      aria-label={title}
      // On the web, the dialog on top is a modal of its own, and this one stops being a dialog.
      aria-hidden={Platform.OS === "web" && covered}
      // The web's Modal ignores Escape and leaves the focus behind until its fade ends, so index.html fades it.
      animationType={Platform.OS === "web" ? "none" : "fade"}
      onRequestClose={onClose}
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={["portrait", "landscape"]}
    >
      {children}
    </Modal>
  );
}

interface DialogFrameProps extends DialogProps {
  /** Stands in the room that is kept free at the top. */
  above?: ReactNode;
  /** Another dialog lies over this one. */
  covered?: boolean;
}

/** At the bottom of a phone, and in the middle of anything wider. Screens use `Sheet`. */
export function DialogFrame({ title, onClose, children, above, covered }: DialogFrameProps): ReactNode {
  const palette = usePalette();
  const wide = useIsWide();
  const insets = useSafeAreaInsets();
  const headroom = insets.top + TOAST_ROOM;

  // Opening and closing both change what lies under the finger.
  useLayoutEffect(() => {
    guardLastTap();
    return guardLastTap;
  }, []);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      accessibilityViewIsModal={Platform.OS === "ios" ? !covered : undefined}
      importantForAccessibility={covered ? "no-hide-descendants" : undefined}
      style={[StyleSheet.absoluteFill, styles.stage, { backgroundColor: palette.scrim }]}
    >
      <View style={styles.above}>
        <View style={[styles.passTaps, { minHeight: headroom, paddingTop: insets.top }]}>{above}</View>
      </View>
      <View
        style={[
          styles.surface,
          wide ? styles.dialog : { paddingBottom: insets.bottom },
          { backgroundColor: palette.card, borderColor: palette.hairline },
        ]}
      >
        <View style={[styles.close, { backgroundColor: palette.card }]}>
          <IconButton icon="close" label="Close" ink="muted" onPress={onClose} />
        </View>
        <ScrollView
          keyboardShouldPersistTaps="handled"
          style={styles.clip}
          contentContainerStyle={styles.content}
        >
          {/* It scrolls too, since a long title in large text can be taller than the screen. */}
          <AppText kind="heading" level={2} maxFontSizeMultiplier={MOST_SCALE.frame} style={styles.title}>
            {title}
          </AppText>
          <HasGutters value>{children}</HasGutters>
        </ScrollView>
      </View>
      {wide && <View style={[styles.below, { flexBasis: headroom }]} />}
      {/* After the surface, so that the web's focus trap starts inside it. */}
      <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  stage: { zIndex: 1, alignItems: "center" },
  above: { zIndex: 1, flexGrow: 1, alignSelf: "stretch", pointerEvents: "box-none" },
  passTaps: { pointerEvents: "box-none" },
  // It gives up its room before the dialog does.
  below: { flexGrow: 1, flexShrink: 1000, minHeight: SPACE.sm },
  surface: {
    zIndex: 1,
    width: "100%",
    maxWidth: WIDTH.form,
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    boxShadow: RAISED_SHADOW,
  },
  dialog: { maxWidth: WIDTH.dialog, borderWidth: 1, borderRadius: RADIUS.sheet },
  clip: { borderRadius: RADIUS.sheet },
  close: { position: "absolute", zIndex: 1, top: SPACE.md, right: SPACE.sm, borderRadius: RADIUS.round },
  title: { paddingRight: TARGET - SPACE.md, paddingBottom: SPACE.xs },
  content: { gap: SPACE.md, padding: SPACE.gutter },
});

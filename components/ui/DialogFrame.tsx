import type { ReactNode } from "react";
import { KeyboardAvoidingView, Modal, Platform, Pressable, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { RADIUS, SPACE, TARGET, WIDTH } from "@/constants/metrics";
import { RAISED_SHADOW } from "@/constants/palette";
import { MOST_SCALE } from "@/constants/typography";
import { usePalette } from "@/context/appearance";
import { AppText } from "./AppText";
import { HasGutters } from "./gutters";
import { IconButton } from "./IconButton";
import { useIsWide } from "./screenSize";

export interface DialogFrameProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** At the bottom of a phone, and in the middle of anything wider. Screens use `Sheet`. */
export function DialogFrame({
  title,
  onClose,
  children,
  above,
}: DialogFrameProps & { above?: ReactNode }): ReactNode {
  const palette = usePalette();
  const wide = useIsWide();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      aria-label={title}
      // The web's Modal ignores Escape and leaves the focus behind until its fade ends, so index.html fades it.
      animationType={Platform.OS === "web" ? "none" : "fade"}
      onRequestClose={onClose}
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={["portrait", "landscape"]}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.stage, wide && styles.centred, { backgroundColor: palette.scrim }]}
      >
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
        {/* After the surface, so that the web's focus trap starts inside it. */}
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      </KeyboardAvoidingView>
      {above}
    </Modal>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, alignItems: "center", justifyContent: "flex-end" },
  centred: { justifyContent: "center" },
  surface: {
    zIndex: 1,
    width: "100%",
    maxWidth: WIDTH.form,
    maxHeight: "88%",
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

import { useEffect, type ReactNode } from "react";
import { AccessibilityInfo, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { RADIUS, SPACE, WIDTH } from "@/constants/metrics";
import { RAISED_SHADOW } from "@/constants/palette";
import { usePalette } from "@/context/appearance";
import { currentToast, dismissToast } from "@/lib/ui/toast";
import { useStoreValue } from "@/lib/utils/store";
import { AppText } from "./AppText";
import { column } from "./column";
import { useIsLargeText } from "./screenSize";
import { Tappable } from "./Tappable";
import { useKeyboardHeight } from "./useKeyboardHeight";

const CLEAR_OF_TAB_BAR = 72;

/** Draws what `showToast` was last given. Only its action takes touches, so it blocks nothing beneath. */
export function ToastBar(): ReactNode {
  const { toast: colours } = usePalette();
  const toast = useStoreValue(currentToast);
  const largeText = useIsLargeText();
  const insets = useSafeAreaInsets();
  const keyboardHeight = useKeyboardHeight();

  useEffect(() => {
    if (toast) AccessibilityInfo.announceForAccessibility(toast.message);
  }, [toast]);

  if (!toast) return null;
  const { message, action } = toast;
  return (
    <View
      style={[styles.dock, { bottom: insets.bottom + Math.max(CLEAR_OF_TAB_BAR, keyboardHeight + SPACE.md) }]}
    >
      <View
        role="alert"
        style={[styles.toast, largeText && styles.wrapping, { backgroundColor: colours.ground }]}
      >
        <View style={[styles.message, largeText ? column.yielding : column.fill]}>
          <AppText kind="label" style={{ color: colours.text }}>
            {message}
          </AppText>
        </View>
        {action && (
          <Tappable
            label={action.label}
            style={styles.action}
            onPress={() => {
              dismissToast();
              action.onPress();
            }}
          >
            <AppText kind="label" style={{ color: colours.action }}>
              {action.label}
            </AppText>
          </Tappable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  dock: {
    position: "absolute",
    left: SPACE.gutter,
    right: SPACE.gutter,
    alignItems: "center",
    pointerEvents: "box-none",
  },
  toast: {
    flexDirection: "row",
    alignItems: "center",
    width: "100%",
    maxWidth: WIDTH.dialog,
    borderRadius: RADIUS.control,
    boxShadow: RAISED_SHADOW,
    pointerEvents: "box-none",
  },
  wrapping: { flexWrap: "wrap", justifyContent: "flex-end" },
  message: { paddingHorizontal: SPACE.lg, paddingVertical: 14, pointerEvents: "none" },
  action: { justifyContent: "center", paddingHorizontal: SPACE.lg, pointerEvents: "auto" },
});

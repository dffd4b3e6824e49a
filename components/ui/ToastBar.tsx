import { useEffect, useState, type ReactNode } from "react";
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type StyleProp,
  type ViewStyle,
} from "react-native";
import { RADIUS, SPACE, WIDTH } from "@/constants/metrics";
import { usePalette } from "@/context/appearance";
import { GUARD_MS } from "@/lib/ui/tapGuard";
import { closeToast, shownToasts, type ToastContent } from "@/lib/ui/toast";
import { useStoreValue } from "@/lib/utils/store";
import { AppText } from "./AppText";
import { column } from "./column";
import { Icon } from "./Icon";
import { useIsLargeText } from "./screenSize";
import { Tappable } from "./Tappable";

/** The room that a toast of two lines takes. */
export const TOAST_ROOM = 76;
const MOST_OF_WINDOW = 0.4;

/** A toast arrives unasked, so a tap in its first moment was meant for what was there before. */
function useHasSettled(): boolean {
  const [settled, setSettled] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(true), GUARD_MS);
    return () => clearTimeout(timer);
  }, []);
  return settled;
}

function ToastCard({ id, kind, message, action, alternative }: ToastContent): ReactNode {
  const { toast: colours } = usePalette();
  const wraps = useIsLargeText() || alternative !== undefined;
  const settled = useHasSettled();
  return (
    <View role="alert" style={[styles.toast, wraps && styles.wrapping, { backgroundColor: colours.ground }]}>
      <View style={[styles.message, wraps ? column.yielding : column.fill, alternative && styles.ownLine]}>
        <AppText kind="label" style={{ color: colours.text }}>
          {message}
        </AppText>
      </View>
      {[alternative, action].map(
        (offer) =>
          offer && (
            <Tappable
              key={offer.label}
              label={offer.label}
              disabled={!settled}
              style={styles.action}
              onPress={() => {
                closeToast(id);
                offer.onPress();
              }}
            >
              <AppText kind="label" numberOfLines={1} style={{ color: colours.action }}>
                {offer.label}
              </AppText>
            </Tappable>
          ),
      )}
      {kind === "keptFailure" && (
        <Tappable label="Dismiss" disabled={!settled} style={styles.dismiss} onPress={() => closeToast(id)}>
          <Icon name="close" size={20} color={colours.text} />
        </Tappable>
      )}
    </View>
  );
}

/** Toasts take room of their own in the layout, so they never lie over a control. */
export function ToastBar({ style }: { style?: StyleProp<ViewStyle> }): ReactNode {
  const toasts = useStoreValue(shownToasts);
  const maxHeight = useWindowDimensions().height * MOST_OF_WINDOW;
  if (toasts.length === 0) return null;
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={[styles.bar, { maxHeight }, style]}
      contentContainerStyle={styles.toasts}
    >
      {toasts.map((toast) => (
        <ToastCard key={toast.id} {...toast} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  toasts: { alignItems: "center", gap: SPACE.xs, paddingHorizontal: SPACE.gutter, paddingVertical: SPACE.sm },
  toast: {
    flexDirection: "row",
    alignItems: "center",
    width: "100%",
    maxWidth: WIDTH.dialog,
    minHeight: 48,
    borderRadius: RADIUS.control,
  },
  wrapping: { flexWrap: "wrap", justifyContent: "flex-end" },
  message: { paddingHorizontal: SPACE.lg, paddingVertical: 10 },
  ownLine: { flexBasis: "100%", paddingBottom: 0 },
  action: { justifyContent: "center", maxWidth: "72%", paddingHorizontal: SPACE.lg },
  dismiss: { alignItems: "center", justifyContent: "center" },
});

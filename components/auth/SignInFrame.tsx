import { LinearGradient } from "expo-linear-gradient";
import { StatusBar } from "expo-status-bar";
import { useEffect, type ReactNode } from "react";
import { Image, StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { AppText } from "@/components/ui/AppText";
import { column } from "@/components/ui/column";
import { KeyboardScroll } from "@/components/ui/KeyboardScroll";
import { OfflineBanner } from "@/components/ui/OfflineBanner";
import { ScreenToasts } from "@/components/ui/Overlays";
import { useIsLargeText, useIsNarrow, useIsShort } from "@/components/ui/screenSize";
import { RADIUS, SPACE, WIDTH } from "@/constants/metrics";
import { SIGN_IN_COLOURS, RAISED_SHADOW } from "@/constants/palette";
import { usePalette } from "@/context/appearance";
import { setWindowTitle } from "@/lib/device/windowTitle";

const APP_ICON = require("../../public/icons/icon-192.png") as number;

interface SignInFrameProps {
  title: string;
  message?: string;
  children: ReactNode;
}

/** The teal ground and the card of the screens that come before the tabs. */
export function SignInFrame({ title, message, children }: SignInFrameProps): ReactNode {
  const palette = usePalette();
  const short = useIsShort();
  const narrow = useIsNarrow();
  const largeText = useIsLargeText();
  useEffect(() => setWindowTitle(title), [title]);
  return (
    <LinearGradient colors={SIGN_IN_COLOURS[palette.scheme]} style={column.fill}>
      <StatusBar style="light" />
      <SafeAreaView role="main" style={column.fill}>
        <OfflineBanner />
        <KeyboardScroll contentContainerStyle={styles.content}>
          <View style={styles.brand}>
            {!short && !narrow && <Image aria-hidden source={APP_ICON} style={styles.mark} />}
            <AppText kind="title" centered style={styles.onTeal}>
              Gift List
            </AppText>
            {!largeText && (
              <AppText centered style={styles.onTeal}>
                No doubles. No spoiled surprises.
              </AppText>
            )}
          </View>
          <View style={[styles.card, narrow && styles.tight, { backgroundColor: palette.card }]}>
            <View style={styles.heading}>
              <AppText kind="heading" level={1} centered>
                {title}
              </AppText>
              {message ? (
                <AppText kind="detail" ink="muted" centered>
                  {message}
                </AppText>
              ) : null}
            </View>
            {children}
          </View>
        </KeyboardScroll>
        <ScreenToasts />
      </SafeAreaView>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.section,
    padding: SPACE.gutter,
  },
  brand: { alignItems: "center" },
  mark: { width: 72, height: 72, marginBottom: SPACE.md },
  onTeal: { color: SIGN_IN_COLOURS.text },
  card: {
    width: "100%",
    maxWidth: WIDTH.dialog,
    gap: SPACE.lg,
    padding: SPACE.section,
    borderRadius: RADIUS.sheet,
    boxShadow: RAISED_SHADOW,
  },
  tight: { padding: SPACE.lg },
  heading: { gap: SPACE.xs },
});

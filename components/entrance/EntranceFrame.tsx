import { LinearGradient } from "expo-linear-gradient";
import { StatusBar } from "expo-status-bar";
import { useEffect, type ReactNode } from "react";
import { Image, StyleSheet, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";
import { column } from "@/components/ui/column";
import { KeyboardScroll } from "@/components/ui/KeyboardScroll";
import { OfflineBanner } from "@/components/ui/OfflineBanner";
import { useIsLargeText, useIsNarrow, useIsShort } from "@/components/ui/room";
import { Txt } from "@/components/ui/Txt";
import { RADIUS, SPACE, WIDTH } from "@/constants/metrics";
import { ENTRANCE, RAISED_SHADOW } from "@/constants/palette";
import { usePalette } from "@/context/appearance";
import { setWindowTitle } from "@/lib/windowTitle";

const APP_ICON = require("../../public/icons/icon-192.png") as number;

interface EntranceFrameProps {
  title: string;
  message?: string;
  children: ReactNode;
}

/** The teal ground and the card of the screens that come before the tabs. */
export function EntranceFrame({ title, message, children }: EntranceFrameProps): ReactNode {
  const palette = usePalette();
  const short = useIsShort();
  const narrow = useIsNarrow();
  const largeText = useIsLargeText();
  useEffect(() => setWindowTitle(title), [title]);
  return (
    <LinearGradient colors={ENTRANCE[palette.scheme]} style={column.fill}>
      <StatusBar style="light" />
      <SafeAreaView role="main" style={column.fill}>
        <OfflineBanner />
        <KeyboardScroll contentContainerStyle={styles.content}>
          <View style={styles.brand}>
            {!short && !narrow && <Image aria-hidden source={APP_ICON} style={styles.mark} />}
            <Txt kind="title" centered style={styles.onTeal}>
              Gift List
            </Txt>
            {!largeText && (
              <Txt centered style={styles.onTeal}>
                No doubles. No spoiled surprises.
              </Txt>
            )}
          </View>
          <View style={[styles.card, narrow && styles.tight, { backgroundColor: palette.card }]}>
            <View style={styles.heading}>
              <Txt kind="heading" level={1} centered>
                {title}
              </Txt>
              {message ? (
                <Txt kind="detail" ink="muted" centered>
                  {message}
                </Txt>
              ) : null}
            </View>
            {children}
          </View>
        </KeyboardScroll>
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
  onTeal: { color: ENTRANCE.text },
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

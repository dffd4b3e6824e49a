import { LinearGradient } from "expo-linear-gradient";
import { useIsFocused } from "expo-router";
import { createContext, use, useEffect, type ReactNode } from "react";
import { SafeAreaView, type Edge } from "react-native-safe-area-context";
import { usePalette } from "@/context/appearance";
import { useSessionState } from "@/context/session";
import { setWindowTitle } from "@/lib/device/windowTitle";
import { column } from "./column";
import { Garland } from "./Garland";
import { OfflineBanner } from "./OfflineBanner";
import { ScreenToasts } from "./Overlays";
import { useIsShort } from "./screenSize";
import { Snowscape } from "./Snowscape";

/** The edges that a screen must keep clear itself. Inside the tabs, the bar or the rail covers one. */
export const ScreenEdges = createContext<Edge[]>(["top", "right", "bottom", "left"]);

/** The frame of every screen: the background, Christmas decorations, safe area, Offline banner and toasts. */
export function ScreenFrame({ title, children }: { title: string; children: ReactNode }): ReactNode {
  const palette = usePalette();
  const edges = use(ScreenEdges);
  const focused = useIsFocused();
  const festive = useSessionState().me?.christmasMode;
  const short = useIsShort();

  useEffect(() => {
    if (focused) setWindowTitle(title);
  }, [focused, title]);

  return (
    <LinearGradient colors={palette.page} style={column.fill}>
      {festive && <Snowscape />}
      <SafeAreaView role="main" edges={edges} style={column.fill}>
        {focused && <OfflineBanner />}
        {festive && !short && <Garland twinkling={focused} />}
        {children}
        <ScreenToasts />
      </SafeAreaView>
    </LinearGradient>
  );
}

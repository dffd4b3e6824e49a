import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from "expo-router";
import { hide as hideSplash } from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useDeferredValue, useEffect, type ReactNode } from "react";
import { RootOverlays } from "@/components/ui/Overlays";
import { usePalette } from "@/context/appearance";
import { useSessionState } from "@/context/session";
import { activeAccount } from "@/lib/session/activeAccount";
import { useStoreValue } from "@/lib/utils/store";
import { signedInScreen } from "./signedInScreen";
import { StartUpScreen } from "./StartUpScreen";
import { useAppFonts } from "./useAppFonts";

const BackgroundSync = signedInScreen((screens) => screens.BackgroundSync, { invisible: true });

const FORMS = [
  "new-group",
  "join/index",
  "join/[code]",
  "event",
  "child",
  "child-link",
  "hand-over",
  "password",
  "email",
  "confirm-email",
];

/** Which screens exist follows from the session alone, so no screen redirects to another. */
export function RootNavigator(): ReactNode {
  const session = useSessionState();
  const palette = usePalette();
  const fontsReady = useAppFonts();
  const storageRead = useStoreValue(activeAccount) !== undefined;
  // expo-router records no keys for the screens of its first render, so the browser's Back would draw them all anew.
  const routerStarted = useDeferredValue(true, false);
  const canDraw = fontsReady && storageRead && routerStarted;

  useEffect(() => {
    if (canDraw) hideSplash();
  }, [canDraw]);

  if (!canDraw) return null;
  if (session.status === "loading") return <StartUpScreen error={session.error} />;

  const isHandedOver = session.status === "handedOver";
  const base = palette.scheme === "dark" ? DarkTheme : DefaultTheme;
  const colors = {
    ...base.colors,
    primary: palette.accent,
    background: palette.page[0],
    card: palette.card,
    text: palette.text,
    border: palette.hairline,
  };
  return (
    <ThemeProvider value={{ ...base, colors }}>
      <StatusBar style="auto" />
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Protected guard={session.status === "ready"}>
          <Stack.Screen name="(tabs)" />
          <Stack.Screen name="children" />
          <Stack.Screen name="import" />
          <Stack.Screen name="received/[ownerId]" />
          <Stack.Screen name="shown/[groupId]" />
          {FORMS.map((name) => (
            <Stack.Screen key={name} name={name} options={{ presentation: "modal" }} />
          ))}
        </Stack.Protected>
        <Stack.Protected guard={isHandedOver}>
          <Stack.Screen name="handed-over/index" />
          <Stack.Screen name="handed-over/take-back" options={{ presentation: "modal" }} />
        </Stack.Protected>
        <Stack.Protected guard={session.status === "ready" || isHandedOver}>
          <Stack.Screen name="wish" options={{ presentation: "modal" }} />
        </Stack.Protected>
        <Stack.Protected guard={session.status === "needsName"}>
          <Stack.Screen name="welcome" />
        </Stack.Protected>
        <Stack.Protected guard={session.status === "signedOut"}>
          <Stack.Screen name="sign-in/index" />
        </Stack.Protected>
        <Stack.Protected guard={!isHandedOver}>
          <Stack.Screen name="sign-in/link" />
        </Stack.Protected>
        <Stack.Screen name="+not-found" />
      </Stack>
      {session.status === "ready" && <BackgroundSync />}
      <RootOverlays />
    </ThemeProvider>
  );
}

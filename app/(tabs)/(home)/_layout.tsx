import { Stack } from "expo-router";
import type { ReactNode } from "react";
import { drawnOnceSeen } from "@/components/shell/drawnOnceSeen";
import { useIsWide } from "@/components/ui/screenSize";

export const unstable_settings = { anchor: "index" };

/** Groups and lists are pushed inside the Groups tab, so the tab bar or the rail stays in view. */
export default function GroupsStack(): ReactNode {
  // Two panes stay in place while their content changes.
  const animation = useIsWide() ? "none" : "default";
  return (
    <Stack screenOptions={{ headerShown: false, animation }} screenLayout={drawnOnceSeen}>
      <Stack.Screen name="index" />
    </Stack>
  );
}

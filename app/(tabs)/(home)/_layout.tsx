import { Stack } from "expo-router";
import type { ReactNode } from "react";

export const unstable_settings = { anchor: "index" };

/** Groups and lists are pushed inside the Groups tab, so the tab bar or the rail stays in view. */
export default function GroupsStack(): ReactNode {
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name="index" />
    </Stack>
  );
}

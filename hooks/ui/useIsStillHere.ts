import { useNavigation } from "expo-router";

/** For what ends late: whether the person is still on the screen that began it, and may be led away from it. */
export function useIsStillHere(): () => boolean {
  const navigation = useNavigation();
  return () => navigation.isFocused();
}

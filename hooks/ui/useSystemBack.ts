import { useFocusEffect } from "expo-router";
import { useCallback } from "react";
import { BackHandler, Platform } from "react-native";

/** Gives Android's Back button or gesture to a screen whose way back is not the previous screen. */
export function useSystemBack(goBack: (() => void) | null): void {
  useFocusEffect(
    useCallback(() => {
      if (!goBack || Platform.OS !== "android") return;
      const listener = BackHandler.addEventListener("hardwareBackPress", () => {
        goBack();
        return true;
      });
      return () => listener.remove();
    }, [goBack]),
  );
}

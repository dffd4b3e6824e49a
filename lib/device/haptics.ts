import * as Haptics from "expo-haptics";

export const tapHaptic = (): void => void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);

export const successHaptic = (): void =>
  void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);

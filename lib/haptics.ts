import * as Haptics from "expo-haptics";

export const feelTap = (): void => void Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light);

export const feelSuccess = (): void =>
  void Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success);

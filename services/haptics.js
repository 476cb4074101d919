import * as Haptics from "expo-haptics";

export const haptics = {
  playTick: () => Haptics.selectionAsync(),
  playLight: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  playStrong: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy),
  playWarning: () =>
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

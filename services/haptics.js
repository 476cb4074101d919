import * as Haptics from "expo-haptics";
import { Platform, Vibration } from "react-native";

// On Android, the heavy impact and the warning of expo-haptics are barely stronger than its tick.
const STRONG_VIBRATION_MS = 200;
const WARNING_PATTERN_MS = [0, 80, 60, 80];

export const haptics = {
  playTick: () => Haptics.selectionAsync(),
  playLight: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  playStrong: Platform.select({
    ios: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy),
    android: () => Vibration.vibrate(STRONG_VIBRATION_MS),
  }),
  playWarning: Platform.select({
    ios: () =>
      Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
    android: () => Vibration.vibrate(WARNING_PATTERN_MS),
  }),
};

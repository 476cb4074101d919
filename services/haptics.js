import * as Haptics from "expo-haptics";
import { Platform, Vibration } from "react-native";

const STRONG_VIBRATION_MS = 200;

export const haptics = {
  playTick: () => Haptics.selectionAsync(),
  playLight: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Light),
  playStrong: Platform.select({
    ios: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Heavy),
    // On Android a heavy impact lasts 60 ms and a tick 50 ms, which feel alike.
    android: () => Vibration.vibrate(STRONG_VIBRATION_MS),
  }),
  playWarning: () =>
    Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

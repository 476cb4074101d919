import { AccessibilityInfo, Platform } from "react-native";

export const screenReader = {
  // TalkBack drops announcements while any app records from the VOICE_RECOGNITION source.
  isSilentDuringCapture: Platform.OS === "android",
  isEnabled: () => AccessibilityInfo.isScreenReaderEnabled(),
  announce: (text) => AccessibilityInfo.announceForAccessibility(text),
};

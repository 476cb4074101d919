import { AccessibilityInfo, Platform } from "react-native";

import { speech } from "./speech";

export const screenReader = {
  isEnabled: () => AccessibilityInfo.isScreenReaderEnabled(),
  announce: Platform.select({
    ios: (text) => AccessibilityInfo.announceForAccessibility(text),
    // TalkBack drops announcements while any app records from the VOICE_RECOGNITION source.
    android: speech.speak,
  }),
};

import { KeyboardAvoidingView, Modal, StyleSheet } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

import { COLORS } from "../constants/colors";
import { DirectionView } from "./DirectionView";

/** A modal over a dimmed screen. Android's back button and VoiceOver's escape gesture call `onDismiss`. */
export function Overlay({ onDismiss, children }) {
  const isMotionReduced = useReducedMotion();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? "none" : "fade"}
      onRequestClose={onDismiss}
    >
      <DirectionView
        accessibilityViewIsModal
        style={styles.scrim}
        onAccessibilityEscape={onDismiss}
      >
        <KeyboardAvoidingView behavior="padding" style={styles.content}>
          {children}
        </KeyboardAvoidingView>
      </DirectionView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: COLORS.scrim },
  content: { flex: 1 },
});

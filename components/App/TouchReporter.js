import { StyleSheet, View } from "react-native";

import { useRuntime } from "../../hooks/shared/useRuntime";

/** Reports every touch to the detector, because a finger on the glass can sound like a click. */
export function TouchReporter({ children }) {
  const { microphone } = useRuntime();
  const reportTouch = () => microphone.requestOutput("touch");
  return (
    <View
      onTouchStart={reportTouch}
      onTouchEnd={reportTouch}
      style={styles.root}
    >
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});

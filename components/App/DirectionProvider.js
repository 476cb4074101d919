import { StyleSheet } from "react-native";

import { DirectionContext } from "../../context/DirectionContext";
import { useLocale } from "../../hooks/shared/useLocale";
import { DirectionView } from "../../ui/DirectionView";

export function DirectionProvider({ children }) {
  const { direction } = useLocale();
  return (
    <DirectionContext value={direction}>
      <DirectionView testID="appRoot" style={styles.root}>
        {children}
      </DirectionView>
    </DirectionContext>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});

import { useEffect, useRef } from "react";
import { I18nManager, StyleSheet } from "react-native";
import ReanimatedSwipeable from "react-native-gesture-handler/ReanimatedSwipeable";

import { COLORS } from "../constants/colors";
import { RADII } from "../constants/radius";
import { SPACING } from "../constants/spacing";
import { useLocale } from "../hooks/shared/useLocale";
import { AppText } from "./AppText";
import { DirectionView } from "./DirectionView";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

/** A swipe against the reading direction reveals a Delete button. */
export function SwipeToDelete({ itemId, onDelete, children }) {
  const { t, direction } = useLocale();
  const swipeableRef = useRef(null);
  const isOpenRef = useRef(false);

  // FlashList reuses a row for another item, which must not appear swiped.
  useEffect(() => {
    if (isOpenRef.current) swipeableRef.current.reset();
    isOpenRef.current = false;
  }, [itemId]);

  function markOpen() {
    isOpenRef.current = true;
  }

  function renderDeleteButton() {
    return (
      <DirectionView style={styles.action}>
        <Touchable
          label={t("common.delete")}
          onPress={onDelete}
          style={styles.deleteButton}
        >
          <Icon name="trash-outline" color={COLORS.textOnAccent} />
          <AppText size="caption" weight="semibold" color={COLORS.textOnAccent}>
            {t("common.delete")}
          </AppText>
        </Touchable>
      </DirectionView>
    );
  }

  // ReanimatedSwipeable lays itself out for I18nManager.isRTL, which can differ from the app's direction.
  return (
    <DirectionView direction={I18nManager.isRTL ? "rtl" : "ltr"}>
      <ReanimatedSwipeable
        ref={swipeableRef}
        renderLeftActions={direction === "rtl" ? renderDeleteButton : undefined}
        renderRightActions={
          direction === "ltr" ? renderDeleteButton : undefined
        }
        onSwipeableWillOpen={markOpen}
        overshootFriction={8}
      >
        <DirectionView>{children}</DirectionView>
      </ReanimatedSwipeable>
    </DirectionView>
  );
}

const styles = StyleSheet.create({
  action: { flexDirection: "row" },
  deleteButton: {
    minWidth: 88,
    marginStart: SPACING.sm,
    paddingHorizontal: SPACING.sm,
    borderRadius: RADII.md,
    backgroundColor: COLORS.danger,
  },
});

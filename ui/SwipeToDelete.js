import { useLayoutEffect, useRef } from "react";
import { I18nManager, StyleSheet } from "react-native";
import ReanimatedSwipeable from "react-native-gesture-handler/ReanimatedSwipeable";

import { COLORS } from "../constants/colors";
import { RADII } from "../constants/radius";
import { SPACING } from "../constants/spacing";
import { useLocale } from "../hooks/shared/useLocale";
import { AppText } from "./AppText";
import { DirectionView } from "./DirectionView";
import { Icon } from "./Icon";

const DELETE_DISTANCE = 96;

function DeleteBackground() {
  const { t } = useLocale();
  return (
    <DirectionView aria-hidden style={styles.background}>
      <Icon name="trash-outline" color={COLORS.textOnAccent} />
      <AppText size="label" weight="semibold" color={COLORS.textOnAccent}>
        {t("common.delete")}
      </AppText>
    </DirectionView>
  );
}

const renderBackground = () => <DeleteBackground />;

/** Calls `onDelete` after a swipe against the reading direction. */
export function SwipeToDelete({ itemId, onDelete, children }) {
  const { direction } = useLocale();
  const swipeableRef = useRef(null);
  const isOpenRef = useRef(false);

  // FlashList reuses a row for another item, which must not appear swiped.
  useLayoutEffect(() => {
    if (isOpenRef.current) swipeableRef.current.reset();
    isOpenRef.current = false;
  }, [itemId]);

  function markOpen() {
    isOpenRef.current = true;
  }

  // ReanimatedSwipeable lays itself out for I18nManager.isRTL, which can differ from the app's direction.
  return (
    <DirectionView direction={I18nManager.isRTL ? "rtl" : "ltr"}>
      <ReanimatedSwipeable
        ref={swipeableRef}
        renderLeftActions={direction === "rtl" ? renderBackground : undefined}
        renderRightActions={direction === "ltr" ? renderBackground : undefined}
        leftThreshold={DELETE_DISTANCE}
        rightThreshold={DELETE_DISTANCE}
        onSwipeableWillOpen={markOpen}
        onSwipeableOpen={onDelete}
        containerStyle={styles.container}
      >
        <DirectionView>{children}</DirectionView>
      </ReanimatedSwipeable>
    </DirectionView>
  );
}

const styles = StyleSheet.create({
  container: { borderRadius: RADII.md },
  background: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "flex-end",
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    backgroundColor: COLORS.danger,
  },
});

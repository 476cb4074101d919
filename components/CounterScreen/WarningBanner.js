import { StyleSheet } from "react-native";

import { COLORS } from "../../constants/colors";
import { useLocale } from "../../hooks/shared/useLocale";
import { AppText } from "../../ui/AppText";
import { Banner } from "../../ui/Banner";
import { Touchable } from "../../ui/Touchable";

const STOP_MESSAGE_KEYS = {
  paused: "capture.interrupted",
  unavailable: "capture.unavailable",
};

export function WarningBanner({
  warning,
  status,
  progress,
  textSize,
  onLearnPen,
}) {
  const { t } = useLocale();
  const isBelowTarget = progress === "below";
  const title = t(`warning.${warning}.title`);
  const body = isBelowTarget
    ? t(`warning.${warning}.advice`)
    : t("counter.message.reached");
  const stopMessageKey =
    warning === "interrupted" && isBelowTarget && STOP_MESSAGE_KEYS[status];
  const offersCalibration = warning === "lowSignalLevel";

  const banner = (
    <Banner icon="warning">
      <AppText size={textSize} weight="medium" color={COLORS.warning}>
        {title}
      </AppText>
      <AppText size={textSize}>
        {body}
        {stopMessageKey && ` ${t(stopMessageKey)}`}
        {offersCalibration && (
          <>
            {" "}
            <AppText size={textSize} weight="medium" style={styles.link}>
              {t("calibration.title")}
            </AppText>
          </>
        )}
      </AppText>
    </Banner>
  );
  if (!offersCalibration) return banner;

  // The underlined words alone would be too small a touch target.
  return (
    <Touchable
      label={`${title} ${body} ${t("calibration.title")}`}
      onPress={onLearnPen}
    >
      {banner}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: { textDecorationLine: "underline" },
});

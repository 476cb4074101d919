import { View } from "react-native";

import { COLORS } from "../../constants/colors";
import { CALIBRATION_CLICK_COUNT } from "../../detector/penCalibrator";
import { useLocale } from "../../hooks/shared/useLocale";
import { AppText } from "../../ui/AppText";
import { Button } from "../../ui/Button";
import { Ring } from "../../ui/ring/Ring";
import { RingNumeral } from "../../ui/ring/RingNumeral";
import { Screen } from "../../ui/Screen";
import { SquareArea } from "../../ui/SquareArea";
import { DialBackReminder } from "../shared/DialBackReminder";

const MAX_RING_SIZE = 280;

const PROMPT_KEYS = {
  starting: "counter.message.starting",
  listening: "calibration.instructions",
  confirm: "calibration.confirmQuestion",
};

/** The steps that show the ring: "starting", "listening" and "confirm". */
export function CalibrationProgress({
  step,
  clickCount,
  startCalibration,
  finishCalibration,
  saveProfile,
}) {
  const { t } = useLocale();
  const target = CALIBRATION_CLICK_COUNT;

  const footer =
    step === "confirm" ? (
      <>
        <Button
          label={t("calibration.confirm", { clickCount: target })}
          onPress={saveProfile}
        />
        <Button
          variant="secondary"
          label={t("common.tryAgain")}
          onPress={startCalibration}
        />
      </>
    ) : (
      <Button
        variant="secondary"
        label={t("calibration.finish")}
        disabled={step === "starting"}
        onPress={finishCalibration}
      />
    );

  return (
    <Screen footer={footer}>
      <AppText color={COLORS.textSecondary}>
        {t(PROMPT_KEYS[step], { clickCount: target })}
      </AppText>
      <SquareArea maxSize={MAX_RING_SIZE}>
        {(size) => (
          <Ring
            size={size}
            count={clickCount}
            target={target}
            color={COLORS.accent}
            hasHalo={step === "listening"}
          >
            <View
              accessible
              aria-label={t("common.progress", { clickCount, target })}
            >
              <RingNumeral ringSize={size} count={clickCount} target={target} />
            </View>
          </Ring>
        )}
      </SquareArea>
      {step === "confirm" && <DialBackReminder />}
    </Screen>
  );
}

import { COLORS } from "../../constants/colors";
import { CALIBRATION_CLICK_COUNT } from "../../detector/penCalibrator";
import { useCalibration } from "../../hooks/CalibrationScreen/useCalibration";
import { useLocale } from "../../hooks/shared/useLocale";
import { Button } from "../../ui/Button";
import { EmptyState } from "../../ui/EmptyState";
import { Screen } from "../../ui/Screen";
import { DialBackReminder } from "../shared/DialBackReminder";
import { MicrophoneProblem } from "../shared/MicrophoneProblem";
import { WriteFailureBanner } from "../shared/WriteFailureBanner";
import { CalibrationInstructions } from "./CalibrationInstructions";
import { CalibrationProgress } from "./CalibrationProgress";

function CalibrationResult({ buttonLabel, onPress, ...emptyStateProps }) {
  return (
    <Screen footer={<Button label={buttonLabel} onPress={onPress} />}>
      <WriteFailureBanner />
      <EmptyState {...emptyStateProps} />
      <DialBackReminder />
    </Screen>
  );
}

export function Calibration({ onDone }) {
  const { t } = useLocale();
  const calibration = useCalibration();
  const { step, failure, startCalibration } = calibration;

  switch (step) {
    case "instructions":
      return <CalibrationInstructions onStart={startCalibration} />;
    case "stopped":
      return <MicrophoneProblem reason={failure} onRetry={startCalibration} />;
    case "failed":
      return (
        <CalibrationResult
          icon="warning-outline"
          color={COLORS.warning}
          title={t(`calibration.failure.${failure}.title`)}
          body={t(`calibration.failure.${failure}.body`, {
            clickCount: CALIBRATION_CLICK_COUNT,
          })}
          buttonLabel={t("common.tryAgain")}
          onPress={startCalibration}
        />
      );
    case "saved":
      return (
        <CalibrationResult
          icon="checkmark"
          color={COLORS.success}
          title={t("calibration.savedTitle")}
          body={t("calibration.savedBody")}
          buttonLabel={t("common.done")}
          onPress={onDone}
        />
      );
    default:
      return <CalibrationProgress {...calibration} />;
  }
}

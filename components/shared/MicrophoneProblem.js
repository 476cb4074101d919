import { COLORS } from "../../constants/colors";
import { useLocale } from "../../hooks/shared/useLocale";
import { useRuntime } from "../../hooks/shared/useRuntime";
import { Button } from "../../ui/Button";
import { EmptyState } from "../../ui/EmptyState";
import { Screen } from "../../ui/Screen";

/** A whole screen for the stop `reason` "denied", "unavailable" or "interrupted". */
export function MicrophoneProblem({ reason, onRetry }) {
  const { t } = useLocale();
  const { systemSettings } = useRuntime().services;
  const isDenied = reason === "denied";
  return (
    <Screen
      footer={
        <>
          {isDenied && (
            <Button
              label={t("common.openSettings")}
              onPress={systemSettings.open}
            />
          )}
          <Button
            variant={isDenied ? "secondary" : "primary"}
            label={t("common.tryAgain")}
            onPress={onRetry}
          />
        </>
      }
    >
      <EmptyState
        icon="mic-off-outline"
        color={COLORS.warning}
        title={t(`microphoneProblem.${reason}.title`)}
        body={t(`microphoneProblem.${reason}.body`)}
      />
    </Screen>
  );
}

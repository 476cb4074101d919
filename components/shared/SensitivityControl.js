import { SENSITIVITIES } from "../../constants/options";
import { useLocale } from "../../hooks/shared/useLocale";
import { useActions, useAppStore } from "../../hooks/shared/useRuntime";
import { SegmentedControl } from "../../ui/SegmentedControl";

export function SensitivityControl() {
  const { t } = useLocale();
  const { updateSettings } = useActions();
  const sensitivity = useAppStore(
    "settings",
    (settings) => settings.sensitivity,
  );
  return (
    <SegmentedControl
      label={t("settings.sensitivity")}
      options={SENSITIVITIES.map((value) => ({
        value,
        label: t(`settings.sensitivityLevel.${value}`),
      }))}
      value={sensitivity}
      onChange={(value) => updateSettings({ sensitivity: value })}
    />
  );
}

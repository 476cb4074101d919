import { useLocale } from "../../hooks/shared/useLocale";
import { useRuntime } from "../../hooks/shared/useRuntime";
import { AppText } from "../../ui/AppText";
import { Banner } from "../../ui/Banner";

/** For the capture `status` "denied" or "unavailable". */
export function MicrophoneBanner({ status, progress, textSize }) {
  const { t } = useLocale();
  const { systemSettings } = useRuntime().services;
  const bannerProps =
    status === "denied"
      ? {
          action: {
            label: t("common.openSettings"),
            onPress: systemSettings.open,
          },
        }
      : { icon: "mic-off" };
  // Someone who counts by hand needs the reminder at the target as much as anyone.
  const text =
    progress === "below"
      ? t(`capture.${status}`)
      : t("counter.message.reached");

  return (
    <Banner {...bannerProps}>
      <AppText size={textSize}>{text}</AppText>
    </Banner>
  );
}

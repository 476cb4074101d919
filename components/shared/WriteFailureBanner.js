import { useLocale } from "../../hooks/shared/useLocale";
import { useAppStore } from "../../hooks/shared/useRuntime";
import { selectWriteFailure } from "../../store/persistence/storageStatus";
import { AppText } from "../../ui/AppText";
import { Banner } from "../../ui/Banner";

/** Shows while a write keeps failing, on every screen that saves something. */
export function WriteFailureBanner() {
  const { t } = useLocale();
  const writeFailure = useAppStore("storageStatus", selectWriteFailure);
  if (!writeFailure) return null;
  return (
    <Banner icon="save-outline">
      <AppText size="label">{t(`storage.writeFailed.${writeFailure}`)}</AppText>
    </Banner>
  );
}

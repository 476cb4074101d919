import { COLORS } from "../../constants/colors";
import { useLocale } from "../../hooks/shared/useLocale";
import { useScreenReaderAnnouncement } from "../../hooks/shared/useScreenReaderAnnouncement";
import { Button } from "../../ui/Button";
import { EmptyState } from "../../ui/EmptyState";
import { Screen } from "../../ui/Screen";

export function ErrorFallback({ resetErrorBoundary }) {
  const { t } = useLocale();
  useScreenReaderAnnouncement(t("error.body"));
  return (
    <Screen
      hasHeader={false}
      footer={
        <Button
          label={t("error.restart")}
          onPress={() => resetErrorBoundary()}
        />
      }
    >
      <EmptyState
        icon="alert-circle-outline"
        color={COLORS.warning}
        title={t("error.title")}
        body={t("error.body")}
      />
    </Screen>
  );
}

import { StyleSheet, View } from "react-native";

import { COLORS } from "../../constants/colors";
import { SPACING } from "../../constants/spacing";
import { isCaptureActive } from "../../counter/counterState";
import { useLastCountText } from "../../hooks/CounterScreen/useLastCountText";
import { useLocale } from "../../hooks/shared/useLocale";
import { AppText } from "../../ui/AppText";

/** Returns `{ text, note?, isNoteUrgent? }`. */
function describeState(
  t,
  { status, isWatchListening, countAtStart, progress, isZero },
  lastCountText,
) {
  if (progress !== "below") {
    const shouldPause = progress === "over" && status === "listening";
    return {
      text: t("counter.message.reached"),
      note: shouldPause && t("counter.message.pauseFirst"),
      isNoteUrgent: true,
    };
  }
  if (isCaptureActive(status)) {
    return {
      text:
        status === "starting"
          ? t("counter.message.starting")
          : t("counter.message.listening"),
      note:
        countAtStart > 0 &&
        t("counter.message.continuing", { clickCount: countAtStart }),
      isNoteUrgent: true,
    };
  }
  if (isWatchListening) return { text: t("counter.message.watchListening") };
  if (status === "paused") return { text: t("capture.interrupted") };
  if (!isZero) return { text: t("counter.message.manual") };
  if (lastCountText)
    return { text: t("counter.message.readyShort"), note: lastCountText };
  return { text: t("counter.message.ready") };
}

export function StateMessage({ summary, isCompact }) {
  const { t } = useLocale();
  const lastCountText = useLastCountText();
  const { text, note, isNoteUrgent } = describeState(t, summary, lastCountText);
  const isReached = summary.progress !== "below";

  return (
    <View accessible style={styles.message}>
      <AppText
        size={isCompact ? "label" : "body"}
        weight={isReached ? "medium" : "regular"}
        color={isReached ? COLORS.text : COLORS.textSecondary}
        isCentered
      >
        {text}
      </AppText>
      {note && (
        <AppText
          size={isCompact ? "caption" : "label"}
          color={isNoteUrgent ? COLORS.warning : COLORS.textSecondary}
          isCentered
        >
          {note}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  message: { gap: SPACING.xs },
});

import { StyleSheet, View } from "react-native";

import { COLORS } from "../../constants/colors";
import { RADII } from "../../constants/radius";
import { SPACING } from "../../constants/spacing";
import { useCounterSummary } from "../../hooks/CounterScreen/useCounterSummary";
import { useLocale } from "../../hooks/shared/useLocale";
import { AppText } from "../../ui/AppText";
import { Icon } from "../../ui/Icon";
import { LevelBars } from "./LevelBars";

const MICROPHONE_OFF = {
  labelKey: "counter.status.microphoneOff",
  icon: "mic-off",
  color: COLORS.warning,
};

const APPEARANCES = {
  idle: {
    labelKey: "counter.status.ready",
    icon: "ellipse-outline",
    color: COLORS.text,
  },
  starting: {
    labelKey: "counter.status.starting",
    icon: "hourglass-outline",
    color: COLORS.text,
  },
  listening: {
    labelKey: "counter.status.listening",
    icon: "mic",
    color: COLORS.accent,
  },
  watchListening: {
    labelKey: "counter.status.watchListening",
    icon: "watch-outline",
    color: COLORS.accent,
  },
  paused: {
    labelKey: "counter.status.paused",
    icon: "pause",
    color: COLORS.text,
  },
  denied: MICROPHONE_OFF,
  unavailable: MICROPHONE_OFF,
  reached: {
    labelKey: "counter.status.reached",
    icon: "checkmark-circle",
    color: COLORS.success,
  },
  reachedWithAlert: {
    labelKey: "counter.status.reached",
    icon: "alert-circle",
    color: COLORS.warning,
  },
};

function getAppearanceName({ status, isWatchListening, progress, warning }) {
  if (progress === "reached" && !warning) return "reached";
  if (progress !== "below") return "reachedWithAlert";
  return isWatchListening ? "watchListening" : status;
}

export function StatusPill({ isCompact }) {
  const { t } = useLocale();
  const summary = useCounterSummary();
  const { labelKey, icon, color } = APPEARANCES[getAppearanceName(summary)];
  return (
    <View style={[styles.pill, isCompact && styles.compactPill]}>
      <Icon name={icon} size={20} color={color} />
      <AppText weight="medium" color={color} style={styles.label}>
        {t(labelKey)}
      </AppText>
      {summary.status === "listening" && <LevelBars color={color} />}
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    alignSelf: "center",
    flexDirection: "row",
    alignItems: "center",
    maxWidth: "100%",
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.full,
    backgroundColor: COLORS.pill,
  },
  compactPill: { paddingVertical: SPACING.xs },
  label: { flexShrink: 1 },
});

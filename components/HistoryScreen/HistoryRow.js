import { StyleSheet, View } from "react-native";

import { COLORS } from "../../constants/colors";
import { SPACING } from "../../constants/spacing";
import { getEntrySource } from "../../counter/history";
import { useLocale } from "../../hooks/shared/useLocale";
import { AppText } from "../../ui/AppText";
import { Badge } from "../../ui/Badge";
import { Card } from "../../ui/Card";
import { IconBox } from "../../ui/IconBox";
import { SwipeToDelete } from "../../ui/SwipeToDelete";

const SOURCE_ICONS = {
  mic: "mic-outline",
  manual: "hand-left-outline",
  mixed: "git-merge-outline",
};

function getBadge(t, { finalCount, target, warnings }) {
  if (warnings.length > 0)
    return {
      label: t("common.mayBeWrong"),
      icon: "warning",
      color: COLORS.warning,
    };
  if (finalCount > target)
    return {
      label: t("common.over", { overCount: finalCount - target }),
      color: COLORS.warning,
    };
  return finalCount === target
    ? { label: t("history.reached"), color: COLORS.success }
    : null;
}

export function HistoryRow({ entry, time, onDelete }) {
  const { t, formatNumber } = useLocale();
  const source = getEntrySource(entry);
  const isFromWatch = entry.device === "watch";
  const sourceText =
    t(`history.source.${source}`) +
    (isFromWatch ? ` · ${t("history.watch")}` : "");
  const progressText = t("common.progress", {
    clickCount: entry.finalCount,
    target: entry.target,
  });
  const badge = getBadge(t, entry);
  const deleteEntry = () => onDelete(entry);

  return (
    <SwipeToDelete itemId={entry.id} onDelete={deleteEntry}>
      <Card
        accessible
        role="listitem"
        aria-label={[time, progressText, badge?.label, sourceText]
          .filter(Boolean)
          .join(", ")}
        accessibilityActions={[{ name: "delete", label: t("common.delete") }]}
        onAccessibilityAction={deleteEntry}
        style={styles.card}
      >
        <IconBox name={isFromWatch ? "watch-outline" : SOURCE_ICONS[source]} />
        <View style={styles.lines}>
          <View style={styles.line}>
            <AppText weight="medium">{time}</AppText>
            <AppText size="heading" weight="semibold">
              {formatNumber(entry.finalCount)}
              <AppText
                weight="medium"
                color={COLORS.textSecondary}
              >{` / ${formatNumber(entry.target)}`}</AppText>
            </AppText>
          </View>
          <View style={styles.line}>
            <AppText
              size="label"
              color={COLORS.textSecondary}
              style={styles.source}
            >
              {sourceText}
            </AppText>
            {badge && <Badge {...badge} />}
          </View>
        </View>
      </Card>
    </SwipeToDelete>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACING.md,
    paddingVertical: SPACING.md,
  },
  lines: { flex: 1 },
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "center",
    justifyContent: "space-between",
    gap: SPACING.xs,
  },
  source: { flexShrink: 1 },
});

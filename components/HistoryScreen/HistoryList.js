import { FlashList } from "@shopify/flash-list";
import { StyleSheet } from "react-native";

import { COLORS } from "../../constants/colors";
import { MAX_HISTORY_LENGTH } from "../../constants/limits";
import { SPACING } from "../../constants/spacing";
import { useHistoryItems } from "../../hooks/HistoryScreen/useHistoryItems";
import { useLocale } from "../../hooks/shared/useLocale";
import { AppText } from "../../ui/AppText";
import { Column } from "../../ui/Screen";
import { SectionTitle } from "../../ui/SectionTitle";
import { HistoryRow } from "./HistoryRow";

export function HistoryList({ entries, onDelete }) {
  const { t } = useLocale();
  const { items, formatDayTitle, formatTime } = useHistoryItems(entries);

  function renderItem({ item: { type, entry } }) {
    return (
      <Column style={styles.item}>
        {type === "day" ? (
          <SectionTitle>{formatDayTitle(entry.endedAt)}</SectionTitle>
        ) : (
          <HistoryRow
            entry={entry}
            time={formatTime(entry.endedAt)}
            onDelete={onDelete}
          />
        )}
      </Column>
    );
  }

  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      // A row restored at the top must come into view.
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={
        <Column style={styles.item}>
          <AppText
            size="caption"
            color={COLORS.textSecondary}
            style={styles.note}
          >
            {t("history.note", { max: MAX_HISTORY_LENGTH })}
          </AppText>
        </Column>
      }
    />
  );
}

const styles = StyleSheet.create({
  item: { paddingBottom: SPACING.sm },
  note: { paddingHorizontal: SPACING.xs },
});

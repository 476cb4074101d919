import { isSameDay } from "date-fns/isSameDay";

import { useDateFormat } from "../shared/useDateFormat";
import { useLocale } from "../shared/useLocale";

const RELATIVE_DAY_KEYS = {
  today: "history.today",
  yesterday: "history.yesterday",
};

/** Returns `entries` as list items, with a heading item before the first entry of each day. */
function groupEntriesByDay(entries) {
  return entries.flatMap((entry, index) => {
    const entryItem = { type: "entry", key: entry.id, entry };
    const isFirstOfDay =
      index === 0 || !isSameDay(entry.endedAt, entries[index - 1].endedAt);
    return isFirstOfDay
      ? [{ type: "day", key: `day-${entry.id}`, entry }, entryItem]
      : [entryItem];
  });
}

/** Returns the list items and their formatters. Only the items on screen are formatted. */
export function useHistoryItems(entries) {
  const { t } = useLocale();
  const { formatDay, formatTime, getRelativeDay } = useDateFormat();

  function formatDayTitle(timestamp) {
    const relativeDayKey = RELATIVE_DAY_KEYS[getRelativeDay(timestamp)];
    const title = relativeDayKey ? t(relativeDayKey) : formatDay(timestamp);
    return title[0].toUpperCase() + title.slice(1);
  }

  return { items: groupEntriesByDay(entries), formatDayTitle, formatTime };
}

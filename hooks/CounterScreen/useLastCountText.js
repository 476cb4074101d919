import { useDateFormat } from "../shared/useDateFormat";
import { useLocale } from "../shared/useLocale";
import { useAppStore } from "../shared/useRuntime";

/** Describes the newest History entry, or returns null if there is none. */
export function useLastCountText() {
  const { t } = useLocale();
  const { formatDay, formatTime, getRelativeDay } = useDateFormat();
  const entry = useAppStore("history", ({ entries }) => entries[0]);
  const keepHistory = useAppStore(
    "settings",
    (settings) => settings.keepHistory,
  );
  // With History off, its newest entry may not be the last count.
  if (!entry || !keepHistory) return null;

  const text = t(`counter.lastCount.${getRelativeDay(entry.endedAt)}`, {
    clickCount: entry.finalCount,
    target: entry.target,
    day: formatDay(entry.endedAt),
    time: formatTime(entry.endedAt),
  });
  return entry.warnings.length > 0
    ? `${text} · ${t("common.mayBeWrong")}`
    : text;
}

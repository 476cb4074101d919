import { useEffect, useState } from "react";

import { formatDay, formatTime, getRelativeDay } from "../../i18n/dates";
import { useLocale } from "./useLocale";
import { useRuntime } from "./useRuntime";

// "Today" has to become "Yesterday" on a screen that stays open.
const CLOCK_REFRESH_MS = 60 * 1000;

/** Returns formatters that take a timestamp. */
export function useDateFormat() {
  const { language } = useLocale();
  const { appState, systemSettings } = useRuntime().services;
  const [nowMs, setNowMs] = useState(Date.now);

  useEffect(() => {
    const refreshClock = () => setNowMs(Date.now());
    const interval = setInterval(refreshClock, CLOCK_REFRESH_MS);
    const subscription = appState.addEventListener("change", refreshClock);
    return () => {
      clearInterval(interval);
      subscription.remove();
    };
  }, [appState]);

  const uses24HourClock = systemSettings.uses24HourClock();
  return {
    formatTime: (timestamp) =>
      formatTime(new Date(timestamp), { language, uses24HourClock }),
    formatDay: (timestamp) =>
      formatDay(new Date(timestamp), { language, nowMs }),
    getRelativeDay: (timestamp) => getRelativeDay(new Date(timestamp), nowMs),
  };
}

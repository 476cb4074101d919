import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { format } from "date-fns/format";
import { isSameYear } from "date-fns/isSameYear";
import { ar } from "date-fns/locale/ar";
import { da } from "date-fns/locale/da";
import { de } from "date-fns/locale/de";
import { enUS } from "date-fns/locale/en-US";
import { es } from "date-fns/locale/es";
import { fr } from "date-fns/locale/fr";
import { it } from "date-fns/locale/it";
import { ja } from "date-fns/locale/ja";
import { nb } from "date-fns/locale/nb";
import { pl } from "date-fns/locale/pl";
import { ptBR } from "date-fns/locale/pt-BR";
import { sv } from "date-fns/locale/sv";

import { localizeDigits } from "./digits";

const DEFAULT_PATTERNS = {
  dayWithYear: "PPPP",
  time12: "h:mm a",
  time24: "HH:mm",
};

const DATE_FORMATS = {
  en: { locale: enUS, day: "EEEE, MMMM d" },
  da: { locale: da, day: "EEEE d. MMMM", time12: "h.mm a", time24: "HH.mm" },
  de: { locale: de, day: "EEEE, d. MMMM" },
  es: { locale: es, day: "EEEE, d 'de' MMMM" },
  fr: { locale: fr, day: "EEEE d MMMM" },
  it: { locale: it, day: "EEEE d MMMM" },
  nb: { locale: nb, day: "EEEE d. MMMM" },
  pl: { locale: pl, day: "EEEE, d MMMM" },
  "pt-BR": { locale: ptBR, day: "EEEE, d 'de' MMMM" },
  sv: { locale: sv, day: "EEEE d MMMM" },
  ar: { locale: ar, day: "EEEE، d MMMM" },
  ja: { locale: ja, day: "M月d日 EEEE", time12: "aK:mm", time24: "H:mm" },
};

function formatDate(date, language, patternName) {
  const { locale, ...patterns } = {
    ...DEFAULT_PATTERNS,
    ...DATE_FORMATS[language],
  };
  return localizeDigits(
    format(date, patterns[patternName], { locale }),
    language,
  );
}

export function formatTime(date, { language, uses24HourClock }) {
  return formatDate(date, language, uses24HourClock ? "time24" : "time12");
}

export function formatDay(date, { language, nowMs }) {
  return formatDate(
    date,
    language,
    isSameYear(date, nowMs) ? "day" : "dayWithYear",
  );
}

/** Returns "today", "yesterday" or "other", in the phone's time zone. */
export function getRelativeDay(date, nowMs) {
  return (
    ["today", "yesterday"][differenceInCalendarDays(nowMs, date)] ?? "other"
  );
}

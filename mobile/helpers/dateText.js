import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import { enUS } from 'date-fns/locale/en-US';
import { ko } from 'date-fns/locale/ko';

const DATE_LOCALES = { en: enUS, ko };

/** Formats an ISO timestamp with the locale's pattern named `patternName`. */
export function formatDate(i18n, timestamp, patternName) {
  const pattern = i18n.t(`datePatterns.${patternName}`);
  return format(timestamp, pattern, { locale: DATE_LOCALES[i18n.language] });
}

/** Returns the shortest unambiguous form: a time, "yesterday", or a date with or without year. */
export function formatRecentDate(i18n, timestamp) {
  if (isToday(timestamp)) return formatDate(i18n, timestamp, 'time');
  if (isYesterday(timestamp)) return i18n.t('common.yesterday');
  return formatDate(i18n, timestamp, isThisYear(timestamp) ? 'monthAndDay' : 'date');
}

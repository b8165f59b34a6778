import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { ja } from 'date-fns/locale/ja';
import { parseISO } from 'date-fns/parseISO';
import i18next from 'i18next';
import {
  countDaysBetween,
  getJapanDate,
  getJapanTime,
  isCurrentYear,
} from './japanTime';

const DATE_LOCALES = { en: enUS, ja };

/** Formats the date in Japan. `patternName` is a key of `dateFormats` in locales/. */
export function formatDate(value, patternName) {
  const date = parseISO(getJapanDate(value));
  return format(date, i18next.t(`dateFormats.${patternName}`), {
    locale: DATE_LOCALES[i18next.language],
  });
}

export function formatTime(timestamp) {
  return getJapanTime(timestamp).replace(/^0/, '');
}

/** A date with its year, unless that is the current year. */
export function formatShortDate(value) {
  return formatDate(value, isCurrentYear(value) ? 'monthDay' : 'yearMonthDay');
}

/** For list rows: the time today, the weekday this week, or else the date. */
export function formatRecentTime(timestamp) {
  const ageInDays = countDaysBetween(getJapanDate(timestamp), getJapanDate());
  if (ageInDays <= 0) return formatTime(timestamp);
  if (ageInDays === 1) return i18next.t('common.yesterday');
  if (ageInDays < 7) return formatDate(timestamp, 'recentWeekday');
  return formatShortDate(timestamp);
}

export function formatHours({ openAt, closeAt }) {
  return i18next.t('common.timeRange', { start: openAt, end: closeAt });
}

export function formatNumber(value) {
  return value.toLocaleString('en-US');
}

export function formatSignedNumber(value) {
  return (value < 0 ? '−' : '+') + formatNumber(Math.abs(value));
}

export function formatTicketNumber(ticketNumber) {
  return `${ticketNumber.slice(0, 3)} ${ticketNumber.slice(3)}`;
}

export function formatFullName({ familyName, givenName }) {
  return `${familyName} ${givenName}`;
}

/** Joins the parts that are present into one line. */
export function joinDetails(...parts) {
  return parts.filter(Boolean).join(' · ');
}

/** The user's text for an ApiError, or for any other failure. */
export function formatError(error) {
  return i18next.t([`errors.${error.code}`, 'errors.internal_error']);
}

import { TZDate } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { startOfDay } from 'date-fns/startOfDay';

// An offset, not a zone name: names need Intl support that Hermes may lack.
const JAPAN_OFFSET = '+09:00';
const MILLISECONDS_PER_DAY = 24 * 60 * 60 * 1000;

/** Accepts a timestamp, or a `yyyy-MM-dd` date, which is a date in Japan. */
export function toJapanTime(value = Date.now()) {
  const isDateOnly = /^\d{4}-\d{2}-\d{2}$/.test(value);
  const timestamp = isDateOnly ? `${value}T00:00:00${JAPAN_OFFSET}` : value;
  return new TZDate(new Date(timestamp), JAPAN_OFFSET);
}

/** @returns {string} The date in Japan at `value`, as `yyyy-MM-dd`. */
export function getJapanDate(value = Date.now()) {
  return format(toJapanTime(value), 'yyyy-MM-dd');
}

/** Both arguments are `yyyy-MM-dd` dates. */
export function countDaysBetween(startDate, endDate) {
  return (Date.parse(endDate) - Date.parse(startDate)) / MILLISECONDS_PER_DAY;
}

export function getMillisecondsUntilTomorrow() {
  return startOfDay(addDays(toJapanTime(), 1)) - Date.now();
}

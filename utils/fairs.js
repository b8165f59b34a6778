import i18next from 'i18next';
import { formatDate, formatHours, joinDetails } from './formatting';
import {
  countDaysBetween,
  getJapanDate,
  getMillisecondsUntilTomorrow,
  isCurrentYear,
  parseJapanTime,
} from './japanTime';

// The server's clock decides. The later delays cover a phone clock that is fast.
const REFETCH_DELAYS_MS = [1000, 15000, 60000, 300000];

/** The server's status, corrected for a cached fair whose date has passed. */
export function getFairStatus({ status, date }) {
  return status !== 'cancelled' && date < getJapanDate() ? 'closed' : status;
}

export function isIssuingTickets(fair) {
  return ['scheduled', 'open'].includes(getFairStatus(fair));
}

/** The timestamps at which the server will describe `fair` differently. */
export function listChangeTimes(fair) {
  return [
    fair.status === 'scheduled' && parseJapanTime(fair.date, fair.openAt),
    fair.status === 'open' && parseJapanTime(fair.date, fair.closeAt),
    !fair.exhibitorsPublished && Date.parse(fair.exhibitorsPublishAt),
  ].filter(Boolean);
}

/** Milliseconds until just after the next of `changeTimes`, or midnight in Japan. */
export function getRefetchDelay(changeTimes) {
  const now = Date.now();
  const delays = changeTimes
    .flatMap(time => REFETCH_DELAYS_MS.map(delay => time + delay - now))
    .filter(delay => delay > 0);
  const midnightDelay = getMillisecondsUntilTomorrow() + REFETCH_DELAYS_MS[0];
  return Math.min(midnightDelay, ...delays);
}

export function formatSchedule(fair) {
  const date = formatDate(
    fair.date,
    isCurrentYear(fair.date) ? 'weekdayMonthDay' : 'weekdayYearMonthDay',
  );
  return joinDetails(date, formatHours(fair));
}

/** When the fair is, seen from now. Null once it has ended or is cancelled. */
export function formatTiming(fair) {
  const { t } = i18next;
  if (!isIssuingTickets(fair)) return null;
  const dayCount = countDaysBetween(getJapanDate(), fair.date);
  if (dayCount > 1) return t('fairs.inDays', { days: dayCount });
  if (dayCount === 1) return t('fairs.tomorrow');
  return fair.status === 'open'
    ? t('fairs.todayUntil', { time: fair.closeAt })
    : t('fairs.todayFrom', { time: fair.openAt });
}

// Japan has one fixed offset, so this is arithmetic. Time zone libraries call
// Intl for every date, which is slow on Hermes.
const MILLISECONDS_PER_HOUR = 60 * 60 * 1000;
const MILLISECONDS_PER_DAY = 24 * MILLISECONDS_PER_HOUR;
const JAPAN_OFFSET_MS = 9 * MILLISECONDS_PER_HOUR;

/** A Date whose UTC fields are the date and time in Japan at `value`. */
function addJapanOffset(value) {
  return new Date(new Date(value).getTime() + JAPAN_OFFSET_MS);
}

/**
 * `value` is a timestamp, or a `yyyy-MM-dd` date, which is returned unchanged.
 * @returns {string} The date in Japan at `value`, as `yyyy-MM-dd`.
 */
export function getJapanDate(value = Date.now()) {
  return addJapanOffset(value).toISOString().slice(0, 10);
}

export function getJapanYear(value = Date.now()) {
  return addJapanOffset(value).getUTCFullYear();
}

/** @returns {string} The time of day in Japan at `timestamp`, as `HH:mm`. */
export function getJapanTime(timestamp) {
  return addJapanOffset(timestamp).toISOString().slice(11, 16);
}

/** The timestamp of a `yyyy-MM-dd` date and an `HH:mm` time in Japan. */
export function parseJapanTime(date, time) {
  return Date.parse(`${date}T${time}:00+09:00`);
}

/** Both arguments are `yyyy-MM-dd` dates. */
export function countDaysBetween(startDate, endDate) {
  return (Date.parse(endDate) - Date.parse(startDate)) / MILLISECONDS_PER_DAY;
}

export function getMillisecondsUntilTomorrow() {
  const startOfToday = parseJapanTime(getJapanDate(), '00:00');
  return startOfToday + MILLISECONDS_PER_DAY - Date.now();
}

export function isCurrentYear(value) {
  return getJapanYear(value) === getJapanYear();
}

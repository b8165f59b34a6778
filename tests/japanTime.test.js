import { applyLanguage } from '../locales';
import { formatDate, formatRecentTime } from '../utils/formatting';
import { getJapanDate, getMillisecondsUntilTomorrow } from '../utils/japanTime';

function setNow(timestamp) {
  jest.setSystemTime(new Date(timestamp));
}

test.each([
  ['2027-03-09T14:59:00Z', '2027-03-09'],
  ['2027-03-09T15:00:00Z', '2027-03-10'],
])('at %s the date in Japan is %s', (timestamp, expected) => {
  expect(getJapanDate(timestamp)).toBe(expected);
});

test('tomorrow starts at midnight in Japan', () => {
  setNow('2027-03-09T14:59:00Z');

  expect(getMillisecondsUntilTomorrow()).toBe(60000);
});

test.each([
  ['en', 'Sat, Mar 6'],
  ['ja', '3月6日（土）'],
])('a date in %s reads %s', async (language, expected) => {
  await applyLanguage(language);

  expect(formatDate('2027-03-06', 'weekdayMonthDay')).toBe(expected);
});

test.each([
  ['2027-03-10T00:05:00+09:00', '0:05'],
  ['2027-03-09T23:55:00+09:00', 'Yesterday'],
  ['2027-03-06T12:00:00+09:00', 'Sat'],
  ['2027-01-16T12:00:00+09:00', 'Jan 16'],
  ['2026-10-17T12:00:00+09:00', 'Oct 17, 2026'],
])('on 10 March, %s reads %s', async (timestamp, expected) => {
  await applyLanguage('en');
  setNow('2027-03-10T09:00:00+09:00');

  expect(formatRecentTime(timestamp)).toBe(expected);
});

test('formatting a timestamp does not call Intl, which is slow on Hermes', () => {
  const createFormat = jest.spyOn(Intl, 'DateTimeFormat');

  formatRecentTime('2027-01-16T12:00:00+09:00');

  expect(createFormat).not.toHaveBeenCalled();
});

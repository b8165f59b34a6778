import {
  getFairStatus,
  getRefetchDelay,
  listChangeTimes,
} from '../utils/fairs';
import { getCardProgress } from '../utils/points';
import { getTicketStatus, groupFairs, isCancellable } from '../utils/tickets';
import { buildFair, buildReservation } from './support/factories';

const TODAY = '2027-03-10';
const MINUTE_MS = 60000;

const setJapanTime = time =>
  jest.setSystemTime(Date.parse(`${TODAY}T${time}+09:00`));

const buildTodayFair = overrides =>
  buildFair({ date: TODAY, openAt: '10:00', closeAt: '17:00', ...overrides });

const getFairDelay = fair => getRefetchDelay(listChangeTimes(fair));

beforeEach(() => setJapanTime('09:00:00'));

describe('refetch delay', () => {
  test('ends just after a scheduled fair opens', () => {
    const fair = buildTodayFair({ status: 'scheduled' });
    expect(getFairDelay(fair)).toBe(60 * MINUTE_MS + 1000);
  });

  test('ends just after an open fair closes', () => {
    setJapanTime('16:30:00');
    expect(getFairDelay(buildTodayFair())).toBe(30 * MINUTE_MS + 1000);
  });

  test('ends just after the exhibitors are published', () => {
    const fair = buildFair({
      date: '2027-03-24',
      status: 'scheduled',
      exhibitorsPublished: false,
      exhibitorsPublishAt: `${TODAY}T09:05:00+09:00`,
    });
    expect(getFairDelay(fair)).toBe(5 * MINUTE_MS + 1000);
  });

  test('is short while the server has not reached the opening time', () => {
    setJapanTime('10:00:05');
    expect(getFairDelay(buildTodayFair({ status: 'scheduled' }))).toBe(10000);
  });

  test('ends after midnight for a fair that is held open past closing', () => {
    setJapanTime('23:00:00');
    expect(getFairDelay(buildTodayFair())).toBe(60 * MINUTE_MS + 1000);
  });
});

test('a fair cached as open is closed on the next day', () => {
  expect(getFairStatus(buildFair({ date: '2027-03-09' }))).toBe('closed');
});

describe('fair list sections', () => {
  test('omit a cached fair whose date has passed', () => {
    const fairs = [buildFair({ date: '2027-03-09', status: 'scheduled' })];
    expect(groupFairs(fairs, [], TODAY)).toEqual({
      featured: [],
      next: undefined,
      alsoToday: [],
      upcoming: [],
    });
  });

  test('feature the fair with a ticket when two share a date', () => {
    const fairs = [buildTodayFair(), buildTodayFair()];
    const reservations = [buildReservation({ fair: fairs[1] })];
    expect(groupFairs(fairs, reservations, TODAY)).toMatchObject({
      featured: [fairs[1]],
      alsoToday: [fairs[0]],
    });
  });

  test('put the checked-in fair before the reserved one', () => {
    const fairs = [buildTodayFair(), buildTodayFair()];
    const reservations = [
      buildReservation({ fair: fairs[0] }),
      buildReservation({ fair: fairs[1], status: 'checked_in' }),
    ];
    const { featured } = groupFairs(fairs, reservations, TODAY);
    expect(featured).toEqual([fairs[1], fairs[0]]);
  });

  test('feature an open fair rather than a cancelled one', () => {
    const fairs = [buildTodayFair({ status: 'cancelled' }), buildTodayFair()];
    expect(groupFairs(fairs, [], TODAY).featured).toEqual([fairs[1]]);
  });
});

test.each([
  ['reserved', 'cancelled'],
  ['checked_in', 'cancelled'],
  ['exited', 'exited'],
])('a %s ticket of a cancelled fair is %s', (status, expectedStatus) => {
  const fair = buildTodayFair({ status: 'cancelled' });
  expect(getTicketStatus({ status, fair })).toBe(expectedStatus);
});

test.each([
  ['reserved', 'scheduled', true],
  ['reserved', 'open', false],
  ['checked_in', 'scheduled', false],
])(
  'a %s ticket of a %s fair is cancellable: %s',
  (status, fairStatus, expected) => {
    const fair = buildTodayFair({ status: fairStatus });
    expect(isCancellable({ status, fair })).toBe(expected);
  },
);

test.each([
  [0, 0, { missingPoints: 500, missingInterviews: 5, progress: 0 }],
  [400, 0, { missingPoints: 100, missingInterviews: 1, progress: 0.8 }],
  [1150, 2, { missingPoints: 350, missingInterviews: 4, progress: 0.3 }],
])('card progress at %i points', (balance, cardsDue, expected) => {
  const summary = { balance, cardsDue, maxGiftCards: null };
  expect(getCardProgress(summary)).toMatchObject(expected);
});

test('card progress is complete at the cap', () => {
  const summary = { balance: 1150, cardsDue: 1, maxGiftCards: 1 };
  expect(getCardProgress(summary)).toMatchObject({
    isCapped: true,
    progress: 1,
  });
});

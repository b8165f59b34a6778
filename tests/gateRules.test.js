import {
  buildArrivalBuckets,
  getAxisMaximum,
  selectLabelledBuckets,
} from '../utils/arrivalChart';
import createThrottle from '../utils/createThrottle';
import { getManualAction, isScanUndoable } from '../utils/gateRules';
import {
  buildCheckIn,
  buildExit,
  buildScanRecord,
  buildVisitor,
  FAIR,
  HANDED_OVER,
} from './support/gateDesk';

test.each([
  ['a fresh check-in', {}, true],
  ['a pending exit', { mode: 'exit', visitor: buildExit() }, true],
  [
    'an exit with no cards',
    { mode: 'exit', visitor: buildExit({ cardsDue: 0 }) },
    true,
  ],
  [
    'a handed-over exit',
    { mode: 'exit', visitor: buildExit(HANDED_OVER) },
    false,
  ],
  ['a check-in followed by an exit', { visitor: buildExit() }, false],
  ['a refusal', { refusalCode: 'invalid_ticket', visitor: null }, false],
  ['an undone scan', { undone: true }, false],
  ['a scan past its deadline', { undoDeadline: '2020-01-01T00:00:00Z' }, false],
])('isScanUndoable for %s', (_, overrides, expected) => {
  expect(isScanUndoable(buildScanRecord(overrides))).toBe(expected);
});

test.each([
  ['check_in', buildVisitor()],
  ['exit', buildCheckIn()],
  ['handover', buildExit()],
  [null, buildExit(HANDED_OVER)],
])(
  'getManualAction returns %s at that stage of a visit',
  (expected, visitor) => {
    expect(getManualAction(visitor)).toBe(expected);
  },
);

describe('the arrival chart', () => {
  const buildArrival = (time, count) => ({
    startsAt: `${FAIR.date}T${time}:00+09:00`,
    count,
  });
  const listCounts = arrivals =>
    buildArrivalBuckets(arrivals, FAIR).map(({ count }) => count);

  test('fills the empty half hours from opening to closing', () => {
    expect(listCounts([buildArrival('10:30', 5)])).toEqual([0, 5, 0, 0]);
  });

  test('extends to arrivals outside the opening hours', () => {
    const arrivals = [buildArrival('09:00', 2), buildArrival('12:00', 1)];
    expect(listCounts(arrivals)).toEqual([2, 0, 0, 0, 0, 0, 1]);
  });

  test.each([
    [0, 2],
    [3, 4],
    [142, 160],
    [1000, 1000],
  ])('a peak of %d gets an axis up to %d', (peakCount, expected) => {
    expect(getAxisMaximum(peakCount)).toBe(expected);
  });

  test('labels evenly spaced whole hours', () => {
    const buckets = buildArrivalBuckets([], {
      ...FAIR,
      openAt: '09:30',
      closeAt: '17:00',
    });

    const indexes = selectLabelledBuckets(buckets, 4).map(bucket =>
      buckets.indexOf(bucket),
    );

    expect(indexes).toEqual([1, 5, 9, 13]);
  });
});

describe('createThrottle', () => {
  function scheduleBurst() {
    const task = jest.fn();
    const throttle = createThrottle(task, 3000);
    Array.from({ length: 20 }).forEach(throttle.schedule);
    return { task, throttle };
  }

  test('runs the first call of a burst at once', () => {
    expect(scheduleBurst().task).toHaveBeenCalledTimes(1);
  });

  test('merges the rest of a burst into one more run', async () => {
    const { task } = scheduleBurst();

    await jest.runAllTimersAsync();

    expect(task).toHaveBeenCalledTimes(2);
  });

  test('drops the queued run when cancelled', async () => {
    const { task, throttle } = scheduleBurst();

    throttle.cancel();
    await jest.runAllTimersAsync();

    expect(task).toHaveBeenCalledTimes(1);
  });
});

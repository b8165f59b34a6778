import { applyLanguage } from '../locales';
import {
  buildSearchIndex,
  countIndustries,
  EMPTY_FILTERS,
  searchExhibits,
} from '../utils/exhibitorSearch';
import formatSalary from '../utils/formatSalary';
import selectExhibitorFair from '../utils/selectExhibitorFair';
import { buildExhibit, buildPosition } from './support/exhibitors';
import { buildFair, buildReservation } from './support/factories';

describe('searchExhibits', () => {
  const nagara = buildExhibit({
    name: '長良システムズ',
    boothNo: 'A-2',
    summary: 'IoTで工場を支えます',
    engineerHiring: true,
    positions: [buildPosition({ title: 'Web エンジニア', location: '岐阜市' })],
  });
  const kiso = buildExhibit({
    name: '木曽川精機',
    boothNo: 'B-10',
    industry: 'machinery',
    summary: '工場の精密部品',
  });
  const searchIndex = buildSearchIndex([nagara, kiso]);
  const findMatches = (filters, bookmarkedIds = []) =>
    searchExhibits(
      searchIndex,
      { ...EMPTY_FILTERS, ...filters },
      new Set(bookmarkedIds),
    );

  test('no filter keeps every exhibit in order', () => {
    expect(findMatches({})).toEqual([nagara, kiso]);
  });

  test.each([
    ['a name in hiragana', 'しすてむ'],
    ['a name in half-width katakana', 'ｼｽﾃﾑｽﾞ'],
    ['a summary in full-width lower case', 'ｉｏｔ'],
    ['a position title without its space', 'webエンジニア'],
    ['a work location', '岐阜'],
    ['a booth number', 'a-2'],
    ['all of several words', ' 工場　長良 '],
  ])('finds %s', (_, searchText) => {
    expect(findMatches({ searchText })).toEqual([nagara]);
  });

  test('a term does not match across two fields', () => {
    expect(findMatches({ searchText: '精機B' })).toEqual([]);
  });

  test('filters by industry', () => {
    expect(findMatches({ industry: 'machinery' })).toEqual([kiso]);
  });

  test('filters by engineer hiring', () => {
    expect(findMatches({ engineerHiringOnly: true })).toEqual([nagara]);
  });

  test('filters by bookmark', () => {
    const matches = findMatches({ bookmarkedOnly: true }, [kiso.companyId]);

    expect(matches).toEqual([kiso]);
  });

  test('an exhibit must pass every filter', () => {
    expect(findMatches({ industry: 'machinery', searchText: '長良' })).toEqual(
      [],
    );
  });
});

test('countIndustries lists the most common industry first', () => {
  const exhibits = ['food', 'media', 'media'].map(industry =>
    buildExhibit({ industry }),
  );

  expect(countIndustries(exhibits)).toEqual([
    { industry: 'media', count: 2 },
    { industry: 'food', count: 1 },
  ]);
});

test.each([
  ['en', 4800000, 7200000, '¥4.8M–7.2M a year'],
  ['en', 4850000, null, 'From ¥4.85M a year'],
  ['en', null, 12000000, 'Up to ¥12M a year'],
  ['en', 5000000, 5000000, '¥5M a year'],
  ['en', null, null, 'Salary by discussion'],
  ['ja', 4800000, 7200000, '年収480万〜720万円'],
  ['ja', 4855000, null, '年収485.5万円以上'],
  ['ja', null, 12000000, '年収1,200万円まで'],
  ['ja', 5000000, 5000000, '年収500万円'],
  ['ja', null, null, '給与応相談'],
])(
  'formatSalary in %s writes %s to %s as %s',
  async (language, salaryMin, salaryMax, expectedText) => {
    await applyLanguage(language);

    expect(formatSalary({ salaryMin, salaryMax })).toBe(expectedText);
  },
);

describe('selectExhibitorFair', () => {
  const today = '2027-03-10';
  const pastFair = buildFair({ date: '2027-03-09' });
  const firstFair = buildFair({ date: today });
  const secondFair = buildFair({ date: today });
  const laterFair = buildFair({ date: '2027-03-20', status: 'scheduled' });
  const selectFair = options =>
    selectExhibitorFair({
      fairs: [firstFair, secondFair, laterFair],
      reservations: [],
      today,
      ...options,
    });

  test("the requested fair comes before today's ticket", () => {
    const reservations = [buildReservation({ fair: secondFair })];

    const { fair } = selectFair({
      reservations,
      requestedFairId: laterFair.id,
    });

    expect(fair).toBe(laterFair);
  });

  test("today's ticket comes before the next fair", () => {
    const reservations = [buildReservation({ fair: secondFair })];

    expect(selectFair({ reservations }).fair).toBe(secondFair);
  });

  test('of two tickets today, the checked-in one counts', () => {
    const reservations = [
      buildReservation({ fair: firstFair }),
      buildReservation({ fair: secondFair, status: 'checked_in' }),
    ];

    expect(selectFair({ reservations }).fair).toBe(secondFair);
  });

  test.each([
    ['a cancelled ticket', { fair: secondFair, status: 'cancelled' }],
    ['a ticket for a later day', { fair: laterFair }],
  ])('%s does not count', (_, fields) => {
    const reservations = [buildReservation(fields)];

    expect(selectFair({ reservations }).fair).toBe(firstFair);
  });

  test.each([
    ['a past fair in an old cache', pastFair],
    ['a cancelled fair', buildFair({ date: today, status: 'cancelled' })],
    ['a closed fair', buildFair({ date: today, status: 'closed' })],
  ])('%s is not the next fair', (_, skippedFair) => {
    expect(selectFair({ fairs: [skippedFair, laterFair] }).fair).toBe(
      laterFair,
    );
  });

  test('a requested past fair is selectable through its reservation', () => {
    const { selectableFairs } = selectFair({
      fairs: [laterFair],
      reservations: [buildReservation({ fair: pastFair })],
      requestedFairId: pastFair.id,
    });

    expect(selectableFairs).toEqual([pastFair, laterFair]);
  });
});

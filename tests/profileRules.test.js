import { applyLanguage } from '../locales';
import {
  countUncollectedCards,
  listOpenTickets,
} from '../utils/accountDeletion';
import formatEraYear from '../utils/japaneseEra';
import {
  buildFormValues,
  measureProgress,
  profileLimits,
  profileSchema,
} from '../utils/profileForm';
import { buildFair, buildProfile, buildReservation } from './support/factories';

function validateForm(values) {
  return profileSchema.validateSync({
    ...buildFormValues(buildProfile()),
    ...values,
  });
}

const buildSkills = (added, draft = '') => ({ added, draft });

test('a saved profile passes through the form unchanged', () => {
  expect(validateForm({})).toEqual(buildProfile());
});

test.each([
  ['kana', 'ヤマダ\u3000タロウ', 'ヤマダ タロウ'],
  ['kana', 'まーく', 'マーク'],
  ['kana', ' ﾔﾏﾀﾞ  ﾀﾛｳ ', 'ヤマダ タロウ'],
  ['kana', 'やまた゛', 'ヤマダ'],
  ['kana', 'マ－ク', 'マーク'],
  ['birthYear', '１９９０', 1990],
  ['birthYear', ' 1990年', 1990],
  ['yearsExperience', '０', 0],
  ['yearsExperience', '', null],
  ['prefecture', '', null],
  ['familyName', ' 髙橋\u3000', '髙橋'],
])('%s typed as "%s" is sent as %p', (name, text, expected) => {
  expect(validateForm({ [name]: text })[name]).toBe(expected);
});

test.each([
  ['kana', ' \u3000', 'required'],
  ['kana', '山田', 'invalid_kana'],
  ['familyName', '\u3000', 'required'],
  ['birthYear', ' ', 'required'],
  ['birthYear', '96', 'out_of_range'],
  ['birthYear', String(profileLimits.birthYear.maximum + 1), 'out_of_range'],
  ['birthYear', '2e3', 'out_of_range'],
  ['yearsExperience', '1.5', 'out_of_range'],
  ['desiredCategory', '', 'required'],
])('%s typed as "%s" is refused as %s', (name, text, code) => {
  expect(() => validateForm({ [name]: text })).toThrow(code);
});

describe('the summary limit counts code points', () => {
  const summary = `${'あ'.repeat(profileLimits.summary.maxLength - 1)}😀`;

  test('an emoji fits in the last position', () => {
    expect(validateForm({ summary }).summary).toBe(summary);
  });

  test('one more character is too long', () => {
    expect(() => validateForm({ summary: `あ${summary}` })).toThrow('too_long');
  });
});

describe('skills', () => {
  test('a draft is split at commas, without blanks or duplicates', () => {
    const skills = buildSkills(['SQL'], 'CAD、 簿記 2級,,SQL，Git');

    expect(validateForm({ skills }).skills).toEqual([
      'SQL',
      'CAD',
      '簿記 2級',
      'Git',
    ]);
  });

  test('a draft counts toward the number of skills', () => {
    const added = [...Array(profileLimits.skills.maxItems).keys()].map(String);

    expect(() => validateForm({ skills: buildSkills(added, 'CAD') })).toThrow(
      'too_many',
    );
  });

  test('each skill has its own length limit', () => {
    const draft = 'あ'.repeat(profileLimits.skills.maxLength + 1);

    expect(() => validateForm({ skills: buildSkills([], draft) })).toThrow(
      'too_long',
    );
  });
});

test('progress counts all fields, and the missing required ones apart', () => {
  const values = { ...buildFormValues(null), kana: 'ヤマダ', summary: 'Hello' };

  expect(measureProgress(values)).toMatchObject({
    ratio: 0.2,
    missingRequiredCount: 4,
  });
});

test.each([
  [1996, '平成8年'],
  [1988, '昭和63年'],
  [1989, '昭和64年 / 平成元年'],
  [2020, '令和2年'],
])('%i is %s', async (year, expected) => {
  await applyLanguage('ja');

  expect(formatEraYear(year)).toBe(expected);
});

test('deletion lists only tickets that can still be used', () => {
  const usableTicket = buildReservation();
  const reservations = [
    usableTicket,
    buildReservation({ status: 'cancelled' }),
    buildReservation({ fair: buildFair({ date: '2020-01-01' }) }),
  ];

  expect(listOpenTickets(reservations)).toEqual([usableTicket]);
});

test('deletion counts the cards that were due and not handed over', () => {
  const reservations = [
    buildReservation({ status: 'exited', cardsDue: 2, cardsGiven: 0 }),
    buildReservation({ status: 'exited', cardsDue: 1, cardsGiven: 1 }),
  ];

  expect(countUncollectedCards(reservations)).toBe(2);
});

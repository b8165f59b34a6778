import Papa from 'papaparse';
import { applyLanguage } from '../locales';
import buildCandidateExport from '../utils/candidateExport';
import { hasNoteConflict, mergeNotes } from '../utils/candidateNotes';
import { DEFAULT_FILTERS, filterCandidates } from '../utils/candidates';
import { buildCandidate } from './support/companyStaff';

beforeEach(() => applyLanguage('ja'));

describe('filterCandidates', () => {
  const interviewed = buildCandidate({ note: '夜勤可' });
  const interested = buildCandidate({
    interviewed: false,
    profile: { familyName: '佐藤', kana: 'サトウ ハナコ', skills: ['C++'] },
    thread: { unreadCount: 1 },
  });
  const applyFilters = filters =>
    filterCandidates([interviewed, interested], {
      ...DEFAULT_FILTERS,
      ...filters,
    });

  test.each([
    'やまだ',
    'ﾔﾏﾀﾞ',
    '山田花子',
    'ｐｙｔｈｏｎ',
    '花子　sql',
    '夜勤',
  ])('a search for %s finds the candidate', searchText => {
    expect(applyFilters({ searchText })).toEqual([interviewed]);
  });

  test.each([
    ['interviewed', interviewed],
    ['interested', interested],
    ['unread', interested],
  ])('the %s group holds only its own candidates', (group, expected) => {
    expect(applyFilters({ group })).toEqual([expected]);
  });
});

describe('note drafts', () => {
  const draft = { baseNote: 'Knows PLCs', text: 'Knows PLCs\nCall on Monday' };

  test('a saved note that the draft would erase is a conflict', () => {
    expect(hasNoteConflict(draft, 'Lives in Gifu')).toBe(true);
  });

  test('a saved note that the draft continues is no conflict', () => {
    expect(hasNoteConflict(draft, 'Knows PLCs\nCall')).toBe(false);
  });

  test("the user's own earlier save is no conflict", () => {
    expect(hasNoteConflict({ ...draft, sentNote: 'Gifu' }, 'Gifu')).toBe(false);
  });

  test('merging two additions keeps their base once', () => {
    expect(mergeNotes(draft, 'Knows PLCs\nLives in Gifu')).toBe(
      'Knows PLCs\nLives in Gifu\nCall on Monday',
    );
  });
});

describe('buildCandidateExport', () => {
  const exportText = overrides =>
    buildCandidateExport([buildCandidate(overrides)]).text;
  const exportRow = overrides =>
    Papa.parse(exportText(overrides), { header: true }).data[0];

  test('the file starts with a byte order mark', () => {
    expect(exportText()).toMatch(/^\uFEFF姓,名,/);
  });

  test('rows are separated by CRLF', () => {
    expect(exportText()).toContain('社内メモ\r\n山田,');
  });

  test.each([
    ['ja', { お住まい: '愛知県', ステータス: '未対応' }],
    ['en', { Prefecture: 'Aichi', Stage: 'New' }],
  ])('headers and labels follow the language %s', async (language, cells) => {
    await applyLanguage(language);

    expect(exportRow()).toMatchObject(cells);
  });

  test('times are in Japan time', () => {
    expect(exportRow({ sharedAt: '2026-01-15T15:05:00Z' })).toMatchObject({
      プロフィール受信日時: '2026/01/16 00:05',
    });
  });

  test('zero years of experience stays a number', () => {
    expect(exportRow({ profile: { yearsExperience: 0 } }).経験年数).toBe('0');
  });

  test('quotes, commas and line breaks stay in their cell', () => {
    const note = '"即戦力", 髙評価\n😀';

    expect(exportRow({ note }).社内メモ).toBe(note);
  });

  test.each([
    '=SUM(A1:A9)',
    '+81 52',
    '-品質管理',
    '@名古屋',
    '\t品質',
    '\r品質',
    '＝1＋1',
    '＋1',
    '－1',
    '＠名古屋',
    ' =1+1',
    '=1+1\n二行目',
  ])('a field that reads %j stays text', summary => {
    expect(exportRow({ profile: { summary } }).自己PR).toBe(`'${summary}`);
  });
});

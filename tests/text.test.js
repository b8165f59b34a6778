import {
  countCodePoints,
  createSearchMatcher,
  foldSearchText,
  getInitial,
} from '../utils/text';

test('an emoji counts as one character', () => {
  expect(countCodePoints('あ😀')).toBe(2);
});

test.each([
  ['やまだ', 'ヤマダ'],
  ['ﾔﾏﾀﾞ', 'ヤマダ'],
  ['ＰＹＴＨＯＮ', 'Python'],
  ['山田花子', '山田　花子'],
  ['花子　山田', '山田 花子'],
])('searching for %s finds %s', (searchText, text) => {
  expect(createSearchMatcher(searchText)(foldSearchText(text))).toBe(true);
});

test('a search needs every word', () => {
  expect(createSearchMatcher('山田 太郎')(foldSearchText('山田 花子'))).toBe(
    false,
  );
});

test.each([
  ['株式会社長良システムズ', '長'],
  ['㈱ 木曽川精機', '木'],
  ['医療法人社団 みのり会', 'み'],
  ['nagara Systems', 'N'],
  ['𠮷田工業', '𠮷'],
])('the initial of %s is %s', (name, expected) => {
  expect(getInitial(name)).toBe(expected);
});

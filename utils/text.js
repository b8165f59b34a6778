const HIRAGANA_TO_KATAKANA_OFFSET = 0x60;
const LEGAL_FORM_PREFIX =
  /^(株式会社|有限会社|合同会社|(一般|公益)(社団|財団)法人|(医療|学校|社会福祉)法人(社団|財団)?|\((株|有|同)\)|the\s)\s*/i;

/** Counts as the server does: an emoji is one, not two. */
export function countCodePoints(text) {
  return [...text].length;
}

export function convertToKatakana(text) {
  return text
    .normalize('NFKC')
    .replace(/[ぁ-ゖ]/g, character =>
      String.fromCharCode(
        character.charCodeAt(0) + HIRAGANA_TO_KATAKANA_OFFSET,
      ),
    );
}

/** Removes differences of width, kana script, letter case and spacing. */
export function foldSearchText(text) {
  return convertToKatakana(text).toLowerCase().replace(/\s/g, '');
}

/** Returns a test for folded text that needs every word of `searchText`. */
export function createSearchMatcher(searchText) {
  const terms = searchText.split(/\s+/).map(foldSearchText);
  return foldedText => terms.every(term => foldedText.includes(term));
}

/** The first character of a name, after any legal form such as 株式会社. */
export function getInitial(name) {
  const [initial = ''] = name
    .normalize('NFKC')
    .trim()
    .replace(LEGAL_FORM_PREFIX, '');
  return initial.toUpperCase();
}

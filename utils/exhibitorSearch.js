import { createSearchMatcher, foldSearchText } from './text';

// Folding removes spaces, so a space would let a term match across two fields.
const FIELD_SEPARATOR = '\0';

export const EMPTY_FILTERS = {
  searchText: '',
  industry: null,
  engineerHiringOnly: false,
  bookmarkedOnly: false,
};

function listSearchFields({ boothNo, company }) {
  return [
    company.name,
    boothNo,
    company.summary,
    ...company.positions.flatMap(({ title, location }) => [title, location]),
  ];
}

/** Folds each exhibit's text. Call it once per list, not once per keystroke. */
export function buildSearchIndex(exhibits) {
  return exhibits.map(exhibit => ({
    exhibit,
    foldedText: foldSearchText(listSearchFields(exhibit).join(FIELD_SEPARATOR)),
  }));
}

/**
 * Returns the exhibits that pass every filter, in the order of `searchIndex`.
 * @param {typeof EMPTY_FILTERS} filters
 * @param {Set<string>} bookmarkedIds Company ids.
 */
export function searchExhibits(searchIndex, filters, bookmarkedIds) {
  const { searchText, industry, engineerHiringOnly, bookmarkedOnly } = filters;
  const matchesText = createSearchMatcher(searchText);
  return searchIndex
    .filter(
      ({ exhibit, foldedText }) =>
        (!industry || exhibit.company.industry === industry) &&
        (!engineerHiringOnly || exhibit.engineerHiring) &&
        (!bookmarkedOnly || bookmarkedIds.has(exhibit.companyId)) &&
        matchesText(foldedText),
    )
    .map(({ exhibit }) => exhibit);
}

/** Lists the exhibits' industries as `{ industry, count }`, most common first. */
export function countIndustries(exhibits) {
  const counts = new Map();
  exhibits.forEach(({ company: { industry } }) =>
    counts.set(industry, (counts.get(industry) ?? 0) + 1),
  );
  return [...counts]
    .map(([industry, count]) => ({ industry, count }))
    .sort((first, second) => second.count - first.count);
}

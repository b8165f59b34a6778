import { useMemo, useRef, useState } from 'react';
import { useBookmarkedIds } from '../../hooks/bookmarks';
import { useInterviewedIds } from '../../hooks/interviews';
import {
  buildSearchIndex,
  EMPTY_FILTERS,
  searchExhibits,
} from '../../utils/exhibitorSearch';
import { NoMatches, ScrollList } from '../common';
import CompanyCard from './CompanyCard';
import ExhibitorCount from './ExhibitorCount';
import ExhibitorFilters from './ExhibitorFilters';

/** Searches and filters `exhibits` on the phone, keeping their booth order. */
export default function ExhibitorList({ fairId, exhibits }) {
  const listRef = useRef(null);
  const [filters, setFilters] = useState(EMPTY_FILTERS);
  const bookmarkedIds = useBookmarkedIds();
  const interviewedIds = useInterviewedIds(fairId);
  const searchIndex = useMemo(() => buildSearchIndex(exhibits), [exhibits]);
  const matches = useMemo(
    () => searchExhibits(searchIndex, filters, bookmarkedIds),
    [searchIndex, filters, bookmarkedIds],
  );

  function applyFilters(newFilters) {
    listRef.current?.scrollToTop();
    setFilters(newFilters);
  }

  return (
    <>
      <ExhibitorFilters
        exhibits={exhibits}
        filters={filters}
        onChange={applyFilters}
      />
      <ScrollList
        ref={listRef}
        data={matches}
        header={
          <ExhibitorCount
            matches={matches}
            totalCount={exhibits.length}
            interviewedIds={interviewedIds}
          />
        }
        empty={<NoMatches onClear={() => applyFilters(EMPTY_FILTERS)} />}
        renderItem={({ item: exhibit }) => (
          <CompanyCard
            company={exhibit.company}
            exhibit={exhibit}
            isBookmarked={bookmarkedIds.has(exhibit.companyId)}
            isInterviewed={interviewedIds.has(exhibit.companyId)}
          />
        )}
      />
    </>
  );
}

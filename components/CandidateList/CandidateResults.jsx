import { useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { DEFAULT_FILTERS, filterCandidates } from '../../utils/candidates';
import { GroupedRow, NoMatches, ScrollList } from '../common';
import CandidateFilters from './CandidateFilters';
import CandidateRow from './CandidateRow';

export default function CandidateResults({ candidates }) {
  const { params } = useRoute();
  const [filters, setFilters] = useState(DEFAULT_FILTERS);
  const [appliedParams, setAppliedParams] = useState();

  // The counts on the booth code open this tab at a group.
  if (params?.group && params !== appliedParams) {
    setAppliedParams(params);
    setFilters({ ...DEFAULT_FILTERS, group: params.group });
  }
  const matches = filterCandidates(candidates, filters);

  return (
    <>
      <CandidateFilters
        filters={filters}
        matchCount={matches.length}
        onChange={setFilters}
      />
      <ScrollList
        grouped
        data={matches}
        keyExtractor={candidate => candidate.threadId}
        empty={<NoMatches onClear={() => setFilters(DEFAULT_FILTERS)} />}
        renderItem={({ item, index }) => (
          <GroupedRow index={index} rowCount={matches.length}>
            <CandidateRow candidate={item} />
          </GroupedRow>
        )}
      />
    </>
  );
}

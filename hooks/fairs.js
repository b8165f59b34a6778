import { queryOptions, skipToken, useQuery } from '@tanstack/react-query';
import { fetchExhibits, fetchFairs } from '../services/fairs';
import queryKeys from '../services/queryKeys';

const selectFairs = data => data.fairs;

/** Fairs from today on, soonest first. */
export function useFairsQuery() {
  return useQuery({
    queryKey: queryKeys.fairs,
    queryFn: fetchFairs,
    select: selectFairs,
  });
}

export function getExhibitsQueryOptions(fairId) {
  return queryOptions({
    queryKey: queryKeys.exhibits(fairId),
    queryFn: fairId ? () => fetchExhibits(fairId) : skipToken,
  });
}

export function useExhibitsQuery(fairId) {
  return useQuery(getExhibitsQueryOptions(fairId));
}

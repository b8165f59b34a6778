import { queryOptions, skipToken, useQuery } from '@tanstack/react-query';
import { fetchExhibits, fetchFair, fetchFairs } from '../services/fairs';
import queryKeys from '../services/queryKeys';
import { getRefetchDelay, listChangeTimes } from '../utils/fairs';
import { findReservation } from '../utils/tickets';
import { useReservationsQuery } from './reservations';

const selectFairs = data => data.fairs;

/** Fairs from today on, soonest first. Refetches when one opens or closes. */
export function useFairsQuery() {
  return useQuery({
    queryKey: queryKeys.fairs,
    queryFn: fetchFairs,
    select: selectFairs,
    refetchInterval: ({ state }) =>
      state.data && getRefetchDelay(state.data.fairs.flatMap(listChangeTimes)),
  });
}

/**
 * Reads the fair from the list, and requests only one that is not in it. Until
 * that arrives, `data` is the reservation's summary, which has no `seminars`.
 */
export function useFairQuery(fairId) {
  const listedFair = useFairsQuery().data?.find(fair => fair.id === fairId);
  const { data: reservations = [] } = useReservationsQuery();
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: queryKeys.fair(fairId),
    queryFn: () => fetchFair(fairId),
    enabled: !listedFair,
  });
  return {
    data: listedFair ?? data ?? findReservation(reservations, fairId)?.fair,
    error,
    isFetching,
    refetch,
  };
}

export function getExhibitsQueryOptions(fairId) {
  return queryOptions({
    queryKey: queryKeys.exhibits(fairId),
    queryFn: fairId ? () => fetchExhibits(fairId) : skipToken,
    refetchInterval: ({ state }) =>
      state.data?.published === false &&
      getRefetchDelay([Date.parse(state.data.publishAt)]),
  });
}

export function useExhibitsQuery(fairId) {
  return useQuery(getExhibitsQueryOptions(fairId));
}

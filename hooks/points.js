import { fetchPoints } from '../services/points';
import queryKeys from '../services/queryKeys';
import usePagedQuery from './usePagedQuery';

/** The balance, the cards due at the next exit, and the entries, newest first. */
export function usePointsQuery() {
  return usePagedQuery({
    queryKey: queryKeys.points,
    listName: 'entries',
    fetchPage: fetchPoints,
  });
}

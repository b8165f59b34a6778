import { useQuery } from '@tanstack/react-query';
import queryKeys from '../services/queryKeys';
import { fetchThreads, fetchUnread } from '../services/threads';
import usePagedQuery from './usePagedQuery';

export function useUnreadQuery() {
  return useQuery({ queryKey: queryKeys.unread, queryFn: fetchUnread });
}

/** The user's threads, most recent activity first. */
export function useThreadsQuery() {
  return usePagedQuery({
    queryKey: queryKeys.threads,
    listName: 'threads',
    fetchPage: fetchThreads,
  });
}

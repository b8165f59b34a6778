import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { storeThread } from '../services/chatCache';
import queryKeys from '../services/queryKeys';
import {
  blockThread,
  fetchShares,
  fetchThread,
  fetchThreads,
  fetchUnread,
  markThreadRead,
  reportThread,
  unblockThread,
} from '../services/threads';
import useAdapters from './useAdapters';
import usePagedQuery from './usePagedQuery';

const MAX_READ_RETRY_COUNT = 2;

const selectShares = data => data.shares;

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

/** Starts from the thread's entry in the list, so that it opens offline too. */
export function useThreadQuery(threadId) {
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: queryKeys.thread(threadId),
    queryFn: () => fetchThread(threadId),
    staleTime: 0,
    initialData: () =>
      queryClient
        .getQueryData(queryKeys.threads)
        ?.pages.flatMap(page => page.threads)
        .find(thread => thread.id === threadId),
  });
}

/** The occasions on which the seeker's profile was sent, oldest first. */
export function useSharesQuery(threadId) {
  return useQuery({
    queryKey: queryKeys.shares(threadId),
    queryFn: () => fetchShares(threadId),
    select: selectShares,
    staleTime: 0,
  });
}

export function useMarkThreadReadMutation(threadId) {
  const queryClient = useQueryClient();
  const { notifications } = useAdapters();
  return useMutation({
    mutationFn: sequence => markThreadRead(threadId, sequence),
    retry: (failureCount, error) =>
      error.isTransient && failureCount < MAX_READ_RETRY_COUNT,
    onSuccess: thread => {
      storeThread(thread);
      if (thread.unreadCount > 0) return;
      notifications.dismissNotification(threadId);
      queryClient.invalidateQueries({ queryKey: queryKeys.notices });
    },
  });
}

export function useBlockThreadMutation() {
  return useMutation({ mutationFn: blockThread, onSuccess: storeThread });
}

export function useUnblockThreadMutation() {
  return useMutation({ mutationFn: unblockThread, onSuccess: storeThread });
}

export function useReportThreadMutation(threadId) {
  return useMutation({ mutationFn: report => reportThread(threadId, report) });
}

import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import {
  fetchLatestMessages,
  loadOlderMessages,
  restartQuery,
  trimMessages,
} from '../services/chatCache';
import queryKeys from '../services/queryKeys';
import useSocketEvent from './useSocketEvent';

/** The thread's loaded messages, oldest first; see services/chatCache.js. */
export function useMessagesQuery(threadId) {
  const queryKey = queryKeys.messages(threadId);
  const query = useQuery({
    queryKey,
    queryFn: () => fetchLatestMessages(threadId),
    // A live message makes the cache look fresh, even if it follows a gap.
    staleTime: 0,
  });

  // A first fetch that began before the connection can miss a message.
  useSocketEvent('connect', () => {
    if (!query.data) restartQuery(queryKey);
  });

  useEffect(() => () => trimMessages(threadId), [threadId]);

  return query;
}

export function useOlderMessagesMutation(threadId) {
  return useMutation({ mutationFn: () => loadOlderMessages(threadId) });
}

import { useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import {
  fetchLatestMessages,
  loadOlderMessages,
  trimMessages,
} from '../services/chatCache';
import queryKeys from '../services/queryKeys';

/** The thread's loaded messages, oldest first; see services/chatCache.js. */
export function useMessagesQuery(threadId) {
  const query = useQuery({
    queryKey: queryKeys.messages(threadId),
    queryFn: () => fetchLatestMessages(threadId),
    // A live message makes the cache look fresh, even if it follows a gap.
    staleTime: 0,
  });

  useEffect(() => () => trimMessages(threadId), [threadId]);

  return query;
}

export function useOlderMessagesMutation(threadId) {
  return useMutation({ mutationFn: () => loadOlderMessages(threadId) });
}

import { useEffect, useMemo } from 'react';
import { useSelector } from 'react-redux';
import { selectThreadQueue } from '../redux/messageQueueSlice';
import { selectRole, selectUserId } from '../redux/sessionSlice';
import { clearMessages } from '../services/chatCache';
import buildChatRows from '../utils/buildChatRows';
import { getSide } from '../utils/messages';
import { useMessagesQuery } from './messages';
import { useSharesQuery, useThreadQuery } from './threads';

/**
 * Joins a thread's server data and its queue. `rowsQuery` is for QueryView; it
 * has data without the history too, so that queued messages always show.
 */
export default function useChat(threadId) {
  const userId = useSelector(selectUserId);
  const side = getSide(useSelector(selectRole));
  const queuedMessages = useSelector(state =>
    selectThreadQueue(state, threadId),
  );
  const threadQuery = useThreadQuery(threadId);
  const messagesQuery = useMessagesQuery(threadId);
  const { data: shares, refetch: refetchShares } = useSharesQuery(threadId);
  const { data: thread } = threadQuery;
  const { data: messages } = messagesQuery;
  const peerReadSequence = thread?.peerReadSequence ?? 0;

  // A deleted seeker's thread is not found at all if they had no interview.
  const isClosed =
    Boolean(thread) &&
    (thread.closed || threadQuery.error?.code === 'not_found');
  useEffect(() => {
    if (isClosed) clearMessages(threadId);
  }, [isClosed, threadId]);

  const rows = useMemo(
    () =>
      buildChatRows({
        messages: messages ?? [],
        shares: shares ?? [],
        queuedMessages,
        side,
        userId,
        peerReadSequence,
      }),
    [messages, shares, queuedMessages, side, userId, peerReadSequence],
  );

  const rowsQuery = {
    data: messages || queuedMessages.length > 0 ? rows : undefined,
    error: messagesQuery.error,
    isFetching: messagesQuery.isFetching,
    refetch() {
      threadQuery.refetch();
      messagesQuery.refetch();
      refetchShares();
    },
  };

  return { thread, side, isClosed, messages: messages ?? [], rowsQuery };
}

import { getContiguousSequence, mergeMessages } from '../utils/messages';
import { queryClient, restartQueries } from './queryClient';
import queryKeys from './queryKeys';
import { fetchMessages } from './threads';

// A thread's messages are cached as one list, sorted by sequence. REST pages,
// live events and acknowledgements all merge into it, in any order.

const MAX_RETAINED_MESSAGE_COUNT = 200;

function getCachedMessages(threadId) {
  return queryClient.getQueryData(queryKeys.messages(threadId)) ?? [];
}

/** Changes the list of a thread that has been opened, and ignores any other. */
function updateMessages(threadId, updateList) {
  const queryKey = queryKeys.messages(threadId);
  if (!queryClient.getQueryState(queryKey)) return;
  queryClient.setQueryData(queryKey, updateList(getCachedMessages(threadId)));
}

async function fetchMessagesAfter(threadId, sequence, cursor) {
  const { messages, nextCursor } = await fetchMessages(threadId, cursor);
  const leavesGap =
    sequence > 0 && nextCursor && messages[0].sequence > sequence + 1;
  if (!leavesGap) return messages;
  const olderMessages = await fetchMessagesAfter(
    threadId,
    sequence,
    nextCursor,
  );
  return [...olderMessages, ...messages];
}

/** Fetches the newest page, and as many older ones as close the cache's gaps. */
export async function fetchLatestMessages(threadId) {
  const messages = await fetchMessagesAfter(
    threadId,
    getContiguousSequence(getCachedMessages(threadId)),
  );
  // The cache is read again: live events can arrive during the requests.
  return mergeMessages(getCachedMessages(threadId), messages);
}

export async function loadOlderMessages(threadId) {
  const [oldestMessage] = getCachedMessages(threadId);
  const page = await fetchMessages(threadId, oldestMessage.sequence);
  updateMessages(threadId, messages => mergeMessages(messages, page.messages));
}

/** Bounds what is stored on the phone. Older pages load again on demand. */
export function trimMessages(threadId) {
  if (getCachedMessages(threadId).length <= MAX_RETAINED_MESSAGE_COUNT) return;
  updateMessages(threadId, messages =>
    messages.slice(-MAX_RETAINED_MESSAGE_COUNT),
  );
}

export function clearMessages(threadId) {
  updateMessages(threadId, () => []);
}

function fillGapThrough(threadId, sequence) {
  if (getContiguousSequence(getCachedMessages(threadId)) < sequence) {
    restartQueries(queryKeys.messages(threadId));
  }
}

export function storeMessage(message) {
  const { threadId, sequence } = message;
  updateMessages(threadId, messages => mergeMessages(messages, [message]));
  fillGapThrough(threadId, sequence);
}

function isOutdated(thread, cachedThread) {
  return (
    thread.lastSequence < cachedThread.lastSequence ||
    thread.peerReadSequence < cachedThread.peerReadSequence
  );
}

/** Applies a thread's state, from a live event or from the reply to a write. */
export function storeThread(thread) {
  const queryKey = queryKeys.thread(thread.id);
  const state = queryClient.getQueryState(queryKey);
  if (state?.data && !isOutdated(thread, state.data)) {
    queryClient.setQueryData(queryKey, thread);
  }
  // A reply that is still in flight could predate this state.
  if (state?.fetchStatus === 'fetching') restartQueries(queryKey);

  if (thread.closed) clearMessages(thread.id);
  else fillGapThrough(thread.id, thread.lastSequence);

  // The only activity other than a message is the sharing of a profile.
  if (thread.lastActivityAt !== thread.lastMessage?.sentAt) {
    restartQueries(queryKeys.shares(thread.id));
  }
  restartQueries(queryKeys.threads);
  restartQueries(queryKeys.unread);
}

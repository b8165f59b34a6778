import { getJapanDate } from './japanTime';
import { hasOlderMessages } from './messages';

const MAX_GROUP_INTERVAL_MS = 5 * 60 * 1000;

// A queued message keeps its key once it is sent, so its row stays in place.
const getMessageKey = (senderId, clientId) => `${senderId}:${clientId}`;

function buildMessageRows({ messages, side, peerReadSequence }) {
  const lastReadMessage = messages
    .filter(message => message.side === side)
    .filter(message => message.sequence <= peerReadSequence)
    .pop();
  return messages.map(message => ({
    type: 'message',
    key: getMessageKey(message.senderId, message.clientId),
    timestamp: message.sentAt,
    message,
    isOwnSide: message.side === side,
    showsReadMark: message === lastReadMessage,
  }));
}

/** Inserts each share by its time, unless it belongs to an unloaded page. */
function insertShareRows(messageRows, { shares, messages }) {
  const rows = [...messageRows];
  shares.forEach(share => {
    const nextIndex = rows.findIndex(
      row => Date.parse(row.timestamp) > Date.parse(share.sharedAt),
    );
    if (nextIndex === 0 && hasOlderMessages(messages)) return;
    rows.splice(nextIndex === -1 ? rows.length : nextIndex, 0, {
      type: 'share',
      key: `${share.kind}:${share.sharedAt}`,
      timestamp: share.sharedAt,
      share,
    });
  });
  return rows;
}

function buildQueuedRows(messageRows, { queuedMessages, userId }) {
  const sentKeys = new Set(messageRows.map(row => row.key));
  const firstFailedIndex = queuedMessages.findIndex(
    message => message.failureCount > 0 || message.refusalCode,
  );
  return queuedMessages
    .map((message, index) => ({
      type: 'queued',
      key: getMessageKey(userId, message.clientId),
      timestamp: message.queuedAt,
      message,
      isStalled: firstFailedIndex !== -1 && index >= firstFailedIndex,
    }))
    .filter(row => !sentKeys.has(row.key));
}

function isSameGroup(row, nextRow) {
  return (
    row?.type === 'message' &&
    nextRow?.type === 'message' &&
    row.message.senderId === nextRow.message.senderId &&
    row.date === nextRow.date &&
    Date.parse(nextRow.timestamp) - Date.parse(row.timestamp) <=
      MAX_GROUP_INTERVAL_MS
  );
}

/**
 * Lays out a thread as rows of type `message`, `share` and `queued`, oldest
 * first. A group is one sender's consecutive messages, close together in time.
 */
export default function buildChatRows(chat) {
  const messageRows = buildMessageRows(chat);
  const rows = [
    ...insertShareRows(messageRows, chat),
    ...buildQueuedRows(messageRows, chat),
  ].map(row => ({ ...row, date: getJapanDate(row.timestamp) }));

  // A message queued yesterday can follow one received today.
  const isFirstOfDate = (row, index) =>
    index === 0 ||
    (row.date > rows[index - 1].date &&
      rows.findIndex(({ date }) => date === row.date) === index);

  return rows.map((row, index) => ({
    ...row,
    startsDay: isFirstOfDate(row, index),
    startsGroup: !isSameGroup(rows[index - 1], row),
    endsGroup: !isSameGroup(row, rows[index + 1]),
  }));
}

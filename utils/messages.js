// A thread's sequences count from 1 without gaps. Every `messages` argument is
// sorted by sequence.

/** The union of both lists. `incoming` wins where they share a sequence. */
export function mergeMessages(messages, incoming) {
  const messagesBySequence = new Map(
    [...messages, ...incoming].map(message => [message.sequence, message]),
  );
  return [...messagesBySequence.values()].sort(
    (first, second) => first.sequence - second.sequence,
  );
}

/** The last sequence before the first gap, or 0 without messages. */
export function getContiguousSequence(messages) {
  const message = messages.find(
    ({ sequence }, index) => messages[index + 1]?.sequence !== sequence + 1,
  );
  return message?.sequence ?? 0;
}

export function hasOlderMessages(messages) {
  return messages.length > 0 && messages[0].sequence > 1;
}

export function getSide(role) {
  return role === 'seeker' ? 'seeker' : 'company';
}

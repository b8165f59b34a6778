import buildChatRows from '../utils/buildChatRows';
import { getContiguousSequence, mergeMessages } from '../utils/messages';

const buildMessage = (sequence, time = '10:00', overrides = {}) => ({
  sequence,
  senderId: 'staff',
  side: 'company',
  clientId: `client-${sequence}`,
  sentAt: `2027-01-16T${time}:00+09:00`,
  ...overrides,
});

const buildShare = time => ({
  kind: 'interview',
  sharedAt: `2027-01-16T${time}:00+09:00`,
});

const buildRows = chat =>
  buildChatRows({
    messages: [],
    shares: [],
    queuedMessages: [],
    side: 'seeker',
    userId: 'seeker',
    peerReadSequence: 0,
    ...chat,
  });

const listValues = (rows, name) => rows.map(row => row[name]);
const buildSequences = sequences => sequences.map(sequence => ({ sequence }));

const OWN = { senderId: 'seeker', side: 'seeker' };

test('merging sorts by sequence and keeps each message once', () => {
  expect(
    mergeMessages(buildSequences([9, 10]), buildSequences([2, 9])),
  ).toEqual(buildSequences([2, 9, 10]));
});

test.each([
  [[], 0],
  [[5, 6, 7], 7],
  [[5, 6, 9, 10], 6],
])('the sequences %j are contiguous through %i', (sequences, expected) => {
  expect(getContiguousSequence(buildSequences(sequences))).toBe(expected);
});

test('a day starts at midnight in Japan', () => {
  const messages = ['14:58', '14:59', '15:00'].map((time, index) =>
    buildMessage(index + 1, time, { sentAt: `2027-01-16T${time}:00Z` }),
  );

  expect(listValues(buildRows({ messages }), 'startsDay')).toEqual([
    true,
    false,
    true,
  ]);
});

test('a pause or another sender ends a group', () => {
  const messages = [
    buildMessage(1, '10:00'),
    buildMessage(2, '10:01'),
    buildMessage(3, '10:30'),
    buildMessage(4, '10:30', { senderId: 'colleague' }),
  ];

  expect(listValues(buildRows({ messages }), 'endsGroup')).toEqual([
    false,
    true,
    true,
    true,
  ]);
});

test('the read mark is on the last own message that the peer has read', () => {
  const messages = [1, 2, 3].map(index => buildMessage(index, '10:00', OWN));

  const rows = buildRows({ messages, peerReadSequence: 2 });

  expect(listValues(rows, 'showsReadMark')).toEqual([false, true, false]);
});

test('a share sits between the messages around its time', () => {
  const rows = buildRows({
    messages: [buildMessage(1, '10:00'), buildMessage(2, '12:00')],
    shares: [buildShare('11:00')],
  });

  expect(listValues(rows, 'type')).toEqual(['message', 'share', 'message']);
});

test('a share older than the loaded page waits for its page', () => {
  const rows = buildRows({
    messages: [buildMessage(41, '10:00')],
    shares: [buildShare('09:00')],
  });

  expect(listValues(rows, 'type')).toEqual(['message']);
});

test('a queued message that the history already holds shows once', () => {
  const message = buildMessage(1, '10:00', OWN);

  const rows = buildRows({
    messages: [message],
    queuedMessages: [{ clientId: message.clientId, queuedAt: message.sentAt }],
  });

  expect(listValues(rows, 'type')).toEqual(['message']);
});

import { act, screen, waitFor } from '@testing-library/react-native';
import {
  messageQueued,
  selectQueuedMessages,
} from '../redux/messageQueueSlice';
import { startSession } from '../redux/sessionThunks';
import { renderChat, submitMessage, typeMessage } from './support/chat';
import { buildRefusal } from './support/createFakeServer';
import { emitServerEvent, pressButton } from './support/steps';

const RETRY_MARK = 'Not sent. Tap to retry.';
const REFUSAL_MARK = /^Not sent\. This chat is blocked\./;

const listSentPayloads = socket =>
  socket.emitWithAck.mock.calls.map(([, payload]) => payload);
const listSentTexts = socket =>
  listSentPayloads(socket).map(({ text }) => text);

function waitForEmptyQueue(store) {
  return waitFor(() =>
    expect(selectQueuedMessages(store.getState())).toEqual([]),
  );
}

async function renderRefusedMessage() {
  const app = await renderChat();
  app.socket.emitWithAck.mockResolvedValueOnce({ code: 'thread_blocked' });
  await submitMessage('A');
  await screen.findByText(REFUSAL_MARK);
  return app;
}

test.each(['rate_limited', 'database_unavailable'])(
  'a message is sent again with the same clientId after %s',
  async code => {
    const { socket, store } = await renderChat();
    socket.emitWithAck.mockResolvedValueOnce({ code });

    await submitMessage('A');

    await waitForEmptyQueue(store);
    const [firstPayload, secondPayload] = listSentPayloads(socket);
    expect(secondPayload).toEqual(firstPayload);
  },
);

test('a live event with our clientId settles a message that has no acknowledgement', async () => {
  const { socket, store, acknowledge } = await renderChat();
  socket.emitWithAck.mockRejectedValue(new Error('operation has timed out'));
  await submitMessage('A');
  await screen.findByText(RETRY_MARK);

  const message = await acknowledge(null, listSentPayloads(socket)[0]);
  await emitServerEvent(socket, 'message:new', message);

  expect(selectQueuedMessages(store.getState())).toEqual([]);
  expect(await screen.findAllByText('A')).toHaveLength(1);
});

test('tapping the retry mark restarts the backoff', async () => {
  const { socket } = await renderChat();
  socket.emitWithAck
    .mockResolvedValueOnce({ code: 'internal_error' })
    .mockReturnValue(new Promise(() => {}));
  await submitMessage('A');
  await screen.findByText(RETRY_MARK);

  await pressButton(RETRY_MARK);

  expect(screen.getByText('Sending…')).toBeOnTheScreen();
});

test('a refusal holds later messages of its thread, and no others', async () => {
  const { socket, store } = await renderRefusedMessage();

  await submitMessage('B');
  act(() => store.dispatch(messageQueued({ threadId: 'other', text: 'C' })));

  await waitFor(() => expect(listSentTexts(socket)).toEqual(['A', 'C']));
});

test('retrying a refused message sends its thread in order', async () => {
  const { socket, store } = await renderRefusedMessage();
  await submitMessage('B');

  await pressButton(REFUSAL_MARK);
  await pressButton('Try again');

  await waitForEmptyQueue(store);
  expect(listSentTexts(socket)).toEqual(['A', 'A', 'B']);
});

test('discarding a refused message releases the next one', async () => {
  const { socket, store } = await renderRefusedMessage();
  await submitMessage('B');

  await pressButton(REFUSAL_MARK);
  await pressButton('Discard message');

  await waitForEmptyQueue(store);
  expect(listSentTexts(socket)).toEqual(['A', 'B']);
});

test('a refused message returns to the draft without replacing it', async () => {
  await renderRefusedMessage();
  await typeMessage('B');

  await pressButton(REFUSAL_MARK);
  await pressButton('Keep as a draft');

  expect(screen.getByLabelText('Message')).toHaveDisplayValue('A\nB');
});

test('a message outlives an expired session and is sent after sign-in', async () => {
  const { socket, store, server, account } = await renderChat();
  socket.emitWithAck.mockResolvedValueOnce({ code: 'unauthenticated' });
  server.replies['GET /me'] = buildRefusal('unauthenticated');
  await submitMessage('A');
  await screen.findByLabelText('E-mail address');

  server.replies['GET /me'] = account;
  const session = { token: 'new', userId: account.id, role: account.role };
  await act(() => store.dispatch(startSession(session)));

  await waitFor(() => expect(listSentTexts(socket)).toEqual(['A', 'A']));
});

import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import createFakeAdapters from './createFakeAdapters';
import { buildAccount, buildCompany, buildThreadState } from './factories';
import renderApp from './renderApp';
import { pressButton, typeText } from './steps';

const PAGE_SIZE = 40;
const STAFF_ID = randomUUID();

export const THREAD_ID = randomUUID();

export const buildThread = overrides =>
  buildThreadState({ id: THREAD_ID, company: buildCompany(), ...overrides });

/** From the company by default. */
export const buildMessage = (sequence, overrides) => ({
  id: randomUUID(),
  threadId: THREAD_ID,
  sequence,
  senderId: STAFF_ID,
  senderName: null,
  side: 'company',
  text: `Text ${sequence}`,
  clientId: `client-${sequence}`,
  sentAt: new Date().toISOString(),
  ...overrides,
});

export const buildMessages = count =>
  Array.from({ length: count }, (_, index) => buildMessage(index + 1));

/** The server's page of `messages` that ends before `cursor`. */
export function buildMessagePage(messages, cursor) {
  const endIndex = cursor ? cursor - 1 : messages.length;
  const startIndex = Math.max(endIndex - PAGE_SIZE, 0);
  return {
    messages: messages.slice(startIndex, endIndex),
    nextCursor: startIndex > 0 ? String(startIndex + 1) : null,
  };
}

/** `messages` is the server's history, which a test can append to. */
export function buildChatReplies({ thread = buildThread(), messages = [] }) {
  const path = `/threads/${THREAD_ID}`;
  return {
    'GET /threads': { threads: [thread], nextCursor: null },
    [`GET ${path}`]: thread,
    [`GET ${path}/shares`]: { shares: [] },
    [`GET ${path}/messages`]: ({ params }) =>
      buildMessagePage(messages, params.cursor),
    [`POST ${path}/read`]: { ...thread, unreadCount: 0 },
  };
}

/** Launches the app from a tapped notification whose data is `notice`. */
export function renderFromNotification(notice, options) {
  const adapters = createFakeAdapters({
    token: 'token',
    cameraStatus: 'granted',
  });
  adapters.notifications.tapNotification(notice);
  return renderApp({ adapters, ...options });
}

/** Launches the app into the chat. `acknowledge` answers a `message:send`. */
export async function renderChat({
  account = buildAccount(),
  messages = [],
  thread,
  replies,
} = {}) {
  const app = await renderFromNotification(
    { threadId: THREAD_ID },
    {
      account,
      replies: { ...buildChatReplies({ thread, messages }), ...replies },
    },
  );
  async function acknowledge(_, payload) {
    const message = buildMessage(messages.length + 1, {
      ...payload,
      senderId: account.id,
      side: 'seeker',
    });
    messages.push(message);
    return message;
  }
  app.socket.emitWithAck.mockImplementation(acknowledge);
  await screen.findByRole('button', { name: 'Chat options' });
  return { ...app, account, acknowledge };
}

export const typeMessage = text => typeText('Message', text);

export async function submitMessage(text) {
  await typeMessage(text);
  await pressButton('Send');
}

import { focusManager } from '@tanstack/react-query';
import { act, screen, waitFor } from '@testing-library/react-native';
import {
  buildChatReplies,
  renderChat,
  renderFromNotification,
  submitMessage,
  THREAD_ID,
} from './support/chat';
import { buildAccount, buildFair } from './support/factories';
import renderApp from './support/renderApp';
import { emitServerEvent, pressButton } from './support/steps';

const MESSAGE_NOTICE = {
  id: 'notice-1',
  kind: 'new_message',
  fairId: null,
  threadId: THREAD_ID,
  title: 'New message',
  body: 'Open Meguri to read it.',
};

async function renderNoticeList() {
  const notice = {
    ...MESSAGE_NOTICE,
    createdAt: new Date().toISOString(),
    readAt: null,
  };
  const app = await renderApp({
    replies: {
      ...buildChatReplies({}),
      'GET /notices': { notices: [notice], nextCursor: null },
      'POST /notices/read': {},
    },
  });
  await screen.findByRole('button', { name: 'Notices, unread' });
  await pressButton('Notices, unread');
  await screen.findByText(/Nagara Systems/);
  return app;
}

describe('a notice about a message', () => {
  test('raises no notification while its chat is displayed', async () => {
    const { socket, adapters } = await renderChat();

    await emitServerEvent(socket, 'notice:new', MESSAGE_NOTICE);

    expect(adapters.notifications.presentNotification).not.toHaveBeenCalled();
  });

  test('raises a notification when its chat is open in the background', async () => {
    const { socket, adapters } = await renderChat();
    act(() => focusManager.setFocused(false));

    await emitServerEvent(socket, 'notice:new', MESSAGE_NOTICE);

    expect(adapters.notifications.presentNotification).toHaveBeenCalledWith(
      expect.objectContaining({ title: 'New message' }),
    );
  });
});

describe('a tapped notification', () => {
  test.each([
    ['reminder', 'My ticket'],
    ['exhibitors_published', 'Companies'],
    ['fair_cancelled', 'Tokai Job-Change Fair'],
  ])('of kind %s opens %s from a cold start', async (kind, name) => {
    const fair = buildFair();

    await renderFromNotification(
      { kind, fairId: fair.id },
      { replies: { [`GET /fairs/${fair.id}`]: fair } },
    );

    expect(await screen.findByRole('heading', { name })).toBeOnTheScreen();
  });

  test('of another user opens nothing', async () => {
    await renderFromNotification({ ...MESSAGE_NOTICE, userId: 'other' });

    expect(
      await screen.findByRole('tab', { name: 'Fairs', selected: true }),
    ).toBeOnTheScreen();
  });
});

describe('the permission', () => {
  test('is not requested at launch', async () => {
    const { adapters } = await renderChat();

    expect(adapters.notifications.requestPermission).not.toHaveBeenCalled();
  });

  test('is requested once, even if the dialog is left unanswered', async () => {
    const { adapters } = await renderChat();
    adapters.notifications.requestPermission.mockResolvedValue({});

    await submitMessage('A');
    await submitMessage('B');

    expect(adapters.notifications.requestPermission).toHaveBeenCalledTimes(1);
  });

  test('is requested from staff when a candidate arrives', async () => {
    const { socket, adapters } = await renderApp({
      account: buildAccount({ role: 'company_staff' }),
    });

    await emitServerEvent(socket, 'candidate:update', { threadId: THREAD_ID });

    expect(adapters.notifications.requestPermission).toHaveBeenCalledTimes(1);
  });

  test('leads to the registration of the device token', async () => {
    const { server } = await renderChat();

    await submitMessage('A');

    await waitFor(() =>
      expect(server.listRequests('PUT /me/push-token')[0].body).toEqual({
        token: 'device-token',
      }),
    );
  });

  test('registers nothing on a build that has no device token', async () => {
    const { server, adapters } = await renderChat();
    const { getPushToken } = adapters.notifications;
    getPushToken.mockRejectedValue(new Error('Firebase is not initialized'));

    await submitMessage('A');

    await waitFor(() => expect(getPushToken).toHaveBeenCalled());
    expect(server.listRequests('PUT /me/push-token')).toEqual([]);
  });
});

describe('the notice list', () => {
  test('marks notices read through the newest one', async () => {
    const { server } = await renderNoticeList();

    expect(server.listRequests('POST /notices/read')[0].body).toEqual({
      throughNoticeId: MESSAGE_NOTICE.id,
    });
  });

  test('opens the chat of a notice', async () => {
    await renderNoticeList();

    await pressButton(/New message/);

    expect(await screen.findByLabelText('Message')).toBeOnTheScreen();
  });
});

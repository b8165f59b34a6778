import { act, screen, waitFor } from '@testing-library/react-native';
import { messageQueued } from '../redux/messageQueueSlice';
import { queryClient } from '../services/queryClient';
import { buildRefusal, TIMEOUT } from './support/createFakeServer';
import {
  buildAccount,
  buildPoints,
  buildReservation,
} from './support/factories';
import renderApp from './support/renderApp';
import {
  openTab,
  pressButton,
  pressSheetButton,
  pressText,
  refuseSocket,
  typeText,
} from './support/steps';

const UNSENT_MESSAGE = { threadId: 'thread', text: 'Hello' };
const IMAGE_FILE = { uri: 'file:///a.png', name: 'image', type: 'image/png' };

async function renderAccountTab({ role = 'seeker', replies } = {}) {
  const account = buildAccount({ role });
  const app = await renderApp({
    account,
    replies: {
      'PATCH /me': ({ body }) => ({ ...account, ...body }),
      ...replies,
    },
  });
  await openTab(role === 'seeker' ? 'My page' : 'Account');
  return { ...app, account };
}

async function signOut() {
  await pressButton('Sign out');
  await pressSheetButton('Sign out');
}

test('My page explains how data is used', async () => {
  await renderAccountTab();

  await pressButton('How your data is used');

  expect(screen.getByText('What a company never sees')).toBeOnTheScreen();
});

describe('notification settings', () => {
  async function renderSettings(replies) {
    const app = await renderAccountTab({ replies });
    await pressButton('Notification settings');
    return app;
  }

  const pressReminderRow = () => pressText('Fair reminders');

  function isReminderOn() {
    // The native switch's state is `value` on iOS and `on` on Android.
    const { value, on } = screen.getByLabelText('Fair reminders').props;
    return value ?? on;
  }

  test('a switch saves only its own setting', async () => {
    const { server } = await renderSettings();

    await pressReminderRow();

    await waitFor(() => expect(isReminderOn()).toBe(false));
    expect(server.listRequests('PATCH /me').map(({ body }) => body)).toEqual([
      { notifyReminders: false },
    ]);
  });

  test('a refused switch returns to its saved position', async () => {
    await renderSettings({ 'PATCH /me': buildRefusal('rate_limited') });

    await pressReminderRow();

    await screen.findByText(/Too many tries/);
    expect(isReminderOn()).toBe(true);
  });

  test('allowing notifications removes the warning', async () => {
    await renderSettings();

    await pressButton('Allow notifications');

    expect(screen.queryByText(/off on this phone/)).toBeNull();
  });

  test('a denied permission leads to the system settings', async () => {
    const { adapters } = await renderAccountTab();
    adapters.notifications.getPermission.mockResolvedValue({
      granted: false,
      status: 'denied',
    });

    await pressButton('Notification settings');
    await pressButton('Open settings');

    expect(adapters.systemSettings.openSettings).toHaveBeenCalled();
  });
});

describe('sign-out', () => {
  test('the confirmation warns about unsent messages', async () => {
    const { store, socket } = await renderAccountTab();
    socket.disconnect();
    await act(async () => store.dispatch(messageQueued(UNSENT_MESSAGE)));

    await pressButton('Sign out');

    expect(await screen.findByText(/1 message has not/)).toBeOnTheScreen();
  });

  test('it completes when its response is lost and the socket is refused', async () => {
    const { socket, store } = await renderAccountTab({
      replies: { 'POST /auth/sign-out': TIMEOUT },
    });
    await signOut();
    await screen.findByText(/taking too long/);

    await refuseSocket(socket);

    expect(store.getState().session).toEqual({ userId: null, role: null });
  });

  test('an abandoned attempt leaves a later expiry an expiry', async () => {
    const { socket } = await renderAccountTab({
      replies: { 'POST /auth/sign-out': buildRefusal('rate_limited') },
    });
    await signOut();
    await screen.findByText(/Too many tries/);
    await pressButton('Cancel');
    await waitFor(() =>
      expect(queryClient.getMutationCache().getAll()).toEqual([]),
    );

    await refuseSocket(socket);

    expect(await screen.findByText(/session has ended/)).toBeOnTheScreen();
  });
});

describe('deletion', () => {
  test('it states the balance and the tickets that are lost', async () => {
    await renderAccountTab({
      replies: {
        'GET /points': buildPoints({ balance: 1150, cardsDue: 2 }),
        'GET /reservations': { reservations: [buildReservation()] },
      },
    });

    await pressButton('Delete account');

    expect(await screen.findByText('1,150 points')).toBeOnTheScreen();
    expect(screen.getByText('1 ticket')).toBeOnTheScreen();
  });

  test('a refusal shows in the confirmation', async () => {
    await renderAccountTab({
      replies: { 'DELETE /me': buildRefusal('database_unavailable') },
    });
    await pressButton('Delete account');
    await screen.findByText('What you lose');

    await pressButton('Delete account');
    await pressButton('Delete for good');

    expect(await screen.findByText(/service is busy/)).toBeOnTheScreen();
  });
});

describe('staff', () => {
  test('a saved display name heads the screen', async () => {
    await renderAccountTab({ role: 'fair_staff' });

    await typeText('Display name', ' North desk ');
    await pressButton('Save');

    expect(await screen.findByText('North desk')).toBeOnTheScreen();
  });

  test('fair staff have no logo and no message switch', async () => {
    await renderAccountTab({ role: 'fair_staff' });

    await screen.findByText('fair_staff@example.com');

    expect(screen.queryByText('Add logo')).toBeNull();
    expect(screen.queryByText('New messages')).toBeNull();
  });

  test('a picked image is uploaded as the part "logo"', async () => {
    const { adapters, server, account } = await renderAccountTab({
      role: 'company_staff',
    });
    server.replies['PUT /me/company/logo'] = account.company;
    adapters.imagePicker.pickImage.mockResolvedValue(IMAGE_FILE);

    await pressButton('Add logo');

    await screen.findByText('Logo updated');
    const [{ body }] = server.listRequests('PUT /me/company/logo');
    expect(body.getAll('logo')).toHaveLength(1);
  });

  test('a cancelled picker uploads nothing', async () => {
    const { server } = await renderAccountTab({ role: 'company_staff' });

    await pressButton('Add logo');

    expect(server.listRequests('PUT /me/company/logo')).toEqual([]);
  });

  test('a file that the picker cannot read is refused in words', async () => {
    const { adapters } = await renderAccountTab({ role: 'company_staff' });
    adapters.imagePicker.pickImage.mockRejectedValue(new Error('Unreadable'));

    await pressButton('Add logo');

    expect(await screen.findByText(/not a picture/)).toBeOnTheScreen();
  });
});

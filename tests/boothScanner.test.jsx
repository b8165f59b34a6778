import { randomUUID } from 'node:crypto';
import { focusManager } from '@tanstack/react-query';
import { screen, waitFor } from '@testing-library/react-native';
import { reportUnreachable } from '../services/connectivity';
import createFakeAdapters from './support/createFakeAdapters';
import { buildRefusal, TIMEOUT } from './support/createFakeServer';
import {
  buildCompany,
  buildProfile,
  buildReservation,
} from './support/factories';
import renderApp from './support/renderApp';
import {
  performAction,
  pressButton,
  queryCamera,
  scanCode,
} from './support/steps';

const PREVIEW_ROUTE = 'POST /interviews/preview';
const RECORD_ROUTE = 'POST /interviews';

const ticket = buildReservation({
  status: 'checked_in',
  checkedInAt: new Date().toISOString(),
});
const interview = {
  threadId: randomUUID(),
  pointsAdded: 100,
  alreadyInterviewed: false,
};
const preview = {
  ...interview,
  fairId: ticket.fairId,
  boothNo: 'A-15',
  company: buildCompany(),
  profile: buildProfile(),
};

async function renderScanner(replies, options) {
  const app = await renderApp({
    ...options,
    replies: {
      'GET /fairs': { fairs: [ticket.fair] },
      'GET /reservations': { reservations: [ticket] },
      [PREVIEW_ROUTE]: preview,
      [RECORD_ROUTE]: interview,
      ...replies,
    },
  });
  await pressButton('Scan booth');
  return app;
}

const findSendButton = () =>
  screen.findByRole('button', { name: 'Send profile' });

const waitForChat = () => waitFor(() => expect(queryCamera()).toBeNull());

test('a code reported 30 times makes one request', async () => {
  const { server } = await renderScanner();

  for (let reportCount = 0; reportCount < 30; reportCount += 1) {
    await scanCode('booth-code');
  }

  await findSendButton();
  expect(server.listRequests(PREVIEW_ROUTE)).toHaveLength(1);
});

test('the sheet names the company and shows the profile before any is sent', async () => {
  const { server } = await renderScanner();

  await scanCode('booth-code');

  expect(await screen.findByText('Nagara Systems')).toBeOnTheScreen();
  expect(screen.getByText('ヤマダ ハナコ')).toBeOnTheScreen();
  expect(server.listRequests(RECORD_ROUTE)).toEqual([]);
});

test('another code does not replace the open sheet', async () => {
  const { server } = await renderScanner();
  await scanCode('booth-code');
  await findSendButton();

  await scanCode('other-booth-code');
  await pressButton('Send profile');

  await waitForChat();
  expect(server.listRequests(RECORD_ROUTE)[0].body.code).toBe('booth-code');
});

test.each([
  ['+100 points', 'success', {}],
  [
    'Already interviewed',
    'warning',
    { pointsAdded: 0, alreadyInterviewed: true },
  ],
])('sending shows "%s" with a %s haptic', async (text, haptic, result) => {
  const { adapters } = await renderScanner({
    [RECORD_ROUTE]: { ...interview, ...result },
  });
  await scanCode('booth-code');

  await pressButton('Send profile');

  await waitForChat();
  expect(screen.getByText(text)).toBeOnTheScreen();
  expect(adapters.haptics.playFeedback).toHaveBeenLastCalledWith(haptic);
});

test('the sheet of a repeat scan says so', async () => {
  await renderScanner({
    [PREVIEW_ROUTE]: { ...preview, pointsAdded: 0, alreadyInterviewed: true },
  });

  await scanCode('booth-code');

  expect(await screen.findByText('Already interviewed')).toBeOnTheScreen();
});

test.each([
  ['not_checked_in', 'Check in at reception first'],
  ['code_expired', 'This code is no longer valid—ask the booth staff.'],
  ['invalid_code', 'This is not a Meguri booth code.'],
])('%s is refused with "%s"', async (code, expectedText) => {
  await renderScanner({ [PREVIEW_ROUTE]: buildRefusal(code) });

  await scanCode('booth-code');

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

test('a refusal on sending closes the sheet, so that scanning resumes', async () => {
  await renderScanner({ [RECORD_ROUTE]: buildRefusal('code_expired') });
  await scanCode('booth-code');

  await pressButton('Send profile');

  await screen.findByText('Ready for the next code.');
  expect(screen.queryByRole('button', { name: 'Send profile' })).toBeNull();
});

test('a failed preview can be retried without scanning again', async () => {
  const { server } = await renderScanner({
    [PREVIEW_ROUTE]: buildRefusal('database_unavailable'),
  });
  await scanCode('booth-code');
  await screen.findByText('The service is busy. Try again in a moment.');
  server.replies[PREVIEW_ROUTE] = preview;

  await pressButton('Try again');

  expect(await findSendButton()).toBeOnTheScreen();
});

test('offline, a code is not sent and the scanner says why', async () => {
  const { server } = await renderScanner({ 'GET /health': TIMEOUT });
  await performAction(reportUnreachable);

  await scanCode('booth-code');

  expect(screen.getByText('Scanning needs a connection')).toBeOnTheScreen();
  expect(server.listRequests(PREVIEW_ROUTE)).toEqual([]);
});

test('a denied camera offers the system settings', async () => {
  const { adapters } = await renderScanner({}, { cameraStatus: 'denied' });

  await pressButton('Open settings');

  expect(adapters.systemSettings.openSettings).toHaveBeenCalled();
});

test('an expired one-time camera permission is requested again', async () => {
  const adapters = createFakeAdapters({
    token: 'token',
    cameraStatus: 'denied',
  });
  adapters.camera.requestPermission.mockResolvedValue({ granted: true });

  await renderScanner({}, { adapters });

  await waitFor(() => expect(queryCamera()).not.toBeNull());
});

test('returning from the permission dialog does not open it again', async () => {
  const { adapters } = await renderScanner({}, { cameraStatus: 'denied' });
  await screen.findByRole('button', { name: 'Open settings' });

  await performAction(() => focusManager.setFocused(false));
  await performAction(() => focusManager.setFocused(undefined));

  expect(adapters.camera.requestPermission).toHaveBeenCalledTimes(1);
});

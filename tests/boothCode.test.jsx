import { screen, waitFor } from '@testing-library/react-native';
import QRCode from 'react-native-qrcode-svg';
import { getMillisecondsUntilTomorrow } from '../utils/japanTime';
import {
  buildBoothCode,
  buildCandidate,
  renderCompanyApp,
} from './support/companyStaff';
import { createDeferredReply, TIMEOUT } from './support/createFakeServer';
import { buildFair } from './support/factories';
import { advanceClock, emitServerEvent, pressButton } from './support/steps';

const buildCodeList = (...boothCodes) => ({ boothCodes, nextFair: null });

async function openBooth(boothCode = buildBoothCode(), replies = {}) {
  const app = await renderCompanyApp({
    'GET /booth-codes': buildCodeList(boothCode),
    ...replies,
  });
  await screen.findByLabelText('Booth QR code');
  return app;
}

const waitForCode = code =>
  waitFor(() => expect(screen.UNSAFE_getByType(QRCode).props.value).toBe(code));

async function receiveProfile({ server, socket }, overrides) {
  const sharedAt = new Date().toISOString();
  const candidate = buildCandidate({ sharedAt, ...overrides });
  const { threadId } = candidate;
  Object.assign(server.replies, { [`GET /candidates/${threadId}`]: candidate });
  await emitServerEvent(socket, 'candidate:update', { threadId });
}

test('the display is bright and awake while the code shows', async () => {
  const { adapters } = await openBooth();

  expect(adapters.display.raiseBrightness).toHaveBeenCalled();
  expect(adapters.display.preventSleep).toHaveBeenCalled();
});

test('the unread count opens the unread candidates', async () => {
  await openBooth(buildBoothCode(), {
    'GET /threads/unread': { messageCount: 5, threadCount: 1 },
    'GET /candidates': {
      candidates: [
        buildCandidate(),
        buildCandidate({ thread: { unreadCount: 5 } }),
      ],
    },
  });

  await pressButton('Unread chats: 1');

  expect(await screen.findByRole('radio', { name: 'Unread 1' })).toBeChecked();
});

test("an arrival's name gives way to a line without it", async () => {
  await receiveProfile(await openBooth());
  await screen.findByText('山田 花子 sent a profile just now');

  await advanceClock(10000);

  expect(screen.queryByText(/山田/)).toBeNull();
  expect(screen.getByText('Latest profile arrived at 10:41')).toBeOnTheScreen();
});

test('a profile sent from outside the booth is not shown to visitors', async () => {
  await receiveProfile(await openBooth(), {
    interviewed: false,
    fairTitle: null,
  });
  await advanceClock(100);

  expect(screen.queryByText(/山田/)).toBeNull();
});

test('the code renews at midnight in Japan', async () => {
  jest.setSystemTime(new Date('2026-01-16T23:59:55+09:00'));
  const { server } = await openBooth();
  const nextCode = buildBoothCode({ fair: buildFair({ date: '2026-01-17' }) });
  server.replies['GET /booth-codes'] = buildCodeList(nextCode);

  await advanceClock(getMillisecondsUntilTomorrow());

  await waitForCode(nextCode.code);
});

test("yesterday's code is hidden while the server is unreachable", async () => {
  jest.setSystemTime(new Date('2026-01-16T23:59:55+09:00'));
  const { server } = await openBooth();
  server.replies['GET /booth-codes'] = TIMEOUT;
  server.replies['GET /health'] = TIMEOUT;

  await advanceClock(getMillisecondsUntilTomorrow());

  expect(
    await screen.findByText("Today's code hasn't loaded"),
  ).toBeOnTheScreen();
  expect(screen.queryByLabelText('Booth QR code')).toBeNull();
});

test("a code that the server dates before the phone's today is hidden", async () => {
  const boothCode = buildBoothCode({ validOn: '2020-01-01' });
  await renderCompanyApp({ 'GET /booth-codes': buildCodeList(boothCode) });

  expect(await screen.findByText(/date and time/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Booth QR code')).toBeNull();
});

test('with two fairs today, the chosen one supplies the code', async () => {
  const fair = buildFair({ title: 'Engineer Fair' });
  const chosenCode = buildBoothCode({ fair });
  await renderCompanyApp({
    'GET /booth-codes': buildCodeList(buildBoothCode(), chosenCode),
  });

  await pressButton(/Engineer Fair/);

  await waitForCode(chosenCode.code);
});

test('with no fair today, the next one is named', async () => {
  const nextFair = buildFair({ title: 'Spring Fair', date: '2099-04-04' });
  await renderCompanyApp({ 'GET /booth-codes': { boothCodes: [], nextFair } });

  expect(
    await screen.findByText(/Spring Fair on Sat, Apr 4/),
  ).toBeOnTheScreen();
});

test('a code is not replaced without confirmation', async () => {
  const boothCode = buildBoothCode();
  const { server } = await openBooth(boothCode);

  await pressButton('Replace booth code');
  await pressButton('Cancel');

  expect(
    server.listRequests(`POST /booth-codes/${boothCode.exhibitId}/replace`),
  ).toEqual([]);
});

test('a replacement during the first fetch is not missed', async () => {
  const firstFetch = createDeferredReply();
  const newCode = buildBoothCode();
  const { server, socket } = await renderCompanyApp({
    'GET /booth-codes': firstFetch.promise,
  });
  await screen.findByLabelText('Loading');

  server.replies['GET /booth-codes'] = buildCodeList(newCode);
  await emitServerEvent(socket, 'booth-code:update', {});
  await firstFetch.sendReply(buildCodeList({ ...newCode, code: 'leaked' }));

  await waitForCode(newCode.code);
});

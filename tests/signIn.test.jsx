import { fireEvent, screen } from '@testing-library/react-native';
import { buildRefusal, TIMEOUT } from './support/createFakeServer';
import { buildAccount } from './support/factories';
import renderApp from './support/renderApp';
import { advanceClock, refuseSocket } from './support/steps';

const CODE_SENT = { 'POST /auth/request-code': { expiresInSeconds: 600 } };

async function requestCode(email = 'taro@example.com') {
  fireEvent.changeText(await screen.findByLabelText('E-mail address'), email);
  fireEvent.press(screen.getByRole('button', { name: 'Send code' }));
}

async function enterCode(code) {
  fireEvent.changeText(await screen.findByLabelText('Sign-in code'), code);
}

function renderSignIn(account) {
  const session = { token: 'new', userId: account.id, role: account.role };
  return renderApp({
    account: null,
    replies: { ...CODE_SENT, 'POST /auth/verify': session, 'GET /me': account },
  });
}

test.each([
  ['seeker', 'Fairs'],
  ['company_staff', 'Booth code'],
  ['fair_staff', 'Gate'],
])('a %s lands on the %s tab', async (role, tabName) => {
  await renderSignIn(buildAccount({ role }));

  await requestCode();
  await enterCode('123456');

  expect(
    await screen.findByRole('tab', { name: tabName, selected: true }),
  ).toBeOnTheScreen();
});

test('a full-width code is sent in ASCII with its leading zero', async () => {
  const { server } = await renderSignIn(buildAccount());

  await requestCode(' Ｔaro@Example.com ');
  await enterCode('０１２３４５');

  await screen.findByRole('tab', { name: 'Fairs' });
  expect(server.listRequests('POST /auth/verify')[0].body).toEqual({
    email: 'taro@example.com',
    code: '012345',
  });
});

test('a request that times out offers a retry', async () => {
  await renderApp({
    account: null,
    replies: { 'POST /auth/request-code': TIMEOUT },
  });

  await requestCode();

  expect(await screen.findByText(/taking too long/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Try again' })).toBeEnabled();
});

test('a new code can be requested once the timer ends', async () => {
  await renderApp({ account: null, replies: CODE_SENT });
  await requestCode();
  await screen.findByText('Send again in 30 s');

  await advanceClock(30000);

  expect(screen.getByRole('button', { name: 'Send a new code' })).toBeEnabled();
});

test('a token that survived a reinstall is deleted, and sign-in opens', async () => {
  const { adapters } = await renderApp({ account: null, token: 'survivor' });

  expect(await screen.findByText('Sign in or sign up')).toBeOnTheScreen();
  expect(await adapters.tokenStorage.readToken()).toBeNull();
});

test('an expired session leads to sign-in, with the reason', async () => {
  await renderApp({ replies: { 'GET /me': buildRefusal('unauthenticated') } });

  expect(await screen.findByText(/session has ended/)).toBeOnTheScreen();
});

test('a socket refused as unauthenticated leads to sign-in', async () => {
  const { socket } = await renderApp();

  await refuseSocket(socket);

  expect(await screen.findByText(/session has ended/)).toBeOnTheScreen();
});

import { screen } from '@testing-library/react-native';
import { DeviceEventEmitter } from 'react-native';
import { buildAccount } from './support/factories';
import renderApp from './support/renderApp';
import { openTab, performAction, pressButton, typeText } from './support/steps';

function pressBack() {
  return performAction(() => DeviceEventEmitter.emit('hardwareBackPress'));
}

test('back closes a sheet and keeps its screen', async () => {
  await renderApp();
  await openTab('My page');
  await pressButton('Language: English');

  await pressBack();

  expect(
    screen.getByRole('tab', { name: 'My page', selected: true }),
  ).toBeOnTheScreen();
});

test('back returns from the sign-in code to the address', async () => {
  await renderApp({
    account: null,
    replies: { 'POST /auth/request-code': { expiresInSeconds: 600 } },
  });
  await typeText('E-mail address', 'taro@example.com');
  await pressButton('Send code');
  await screen.findByLabelText('Sign-in code');

  await pressBack();

  expect(screen.getByDisplayValue('taro@example.com')).toBeOnTheScreen();
});

test('back asks before discarding a started profile', async () => {
  await renderApp({ account: buildAccount({ profile: null }) });
  await typeText('Family name', '山田');

  await pressBack();

  expect(
    screen.getByRole('button', { name: 'Keep editing' }),
  ).toBeOnTheScreen();
});

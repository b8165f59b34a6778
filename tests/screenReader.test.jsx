import { screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { reportUnreachable } from '../services/connectivity';
import renderApp from './support/renderApp';
import { openTab, performAction, pressButton } from './support/steps';

async function openSheet() {
  await renderApp();
  await openTab('My page');
  await pressButton('Language: English');
  await screen.findByRole('radio', { name: 'English' });
}

test('an open sheet hides the screen behind it', async () => {
  await openSheet();

  expect(screen.queryByRole('tab', { name: 'Fairs' })).toBeNull();
});

test('closing a sheet exposes the screen again', async () => {
  await openSheet();

  await pressButton('Cancel');

  expect(await screen.findByRole('tab', { name: 'Fairs' })).toBeOnTheScreen();
});

test('going offline is announced once, by the screen on top', async () => {
  await renderApp();
  await openTab('My page');
  await screen.findByRole('button', { name: 'Sign out' });
  AccessibilityInfo.announceForAccessibility.mockClear();

  await performAction(reportUnreachable);

  expect(AccessibilityInfo.announceForAccessibility.mock.calls).toEqual([
    [expect.stringMatching(/offline/i)],
  ]);
});

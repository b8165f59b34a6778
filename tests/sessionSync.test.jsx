import { screen } from '@testing-library/react-native';
import { queryClient } from '../services/queryClient';
import queryKeys from '../services/queryKeys';
import { buildCandidate, buildCandidatePage } from './support/companyStaff';
import { buildRefusal, createDeferredReply } from './support/createFakeServer';
import { buildAccount } from './support/factories';
import renderApp from './support/renderApp';
import { emitServerEvent, openTab } from './support/steps';

test('a first fetch that predates the connection is repeated', async () => {
  const firstFetch = createDeferredReply();
  const { server, socket } = await renderApp({
    replies: { 'GET /threads/unread': firstFetch.promise },
  });
  await screen.findByText('No fairs scheduled yet.');
  server.replies['GET /threads/unread'] = { messageCount: 3, threadCount: 1 };

  await emitServerEvent(socket, 'connect');
  await firstFetch.sendReply({ messageCount: 0, threadCount: 0 });

  expect(await screen.findByLabelText('3 unread')).toBeOnTheScreen();
});

test("a change of role discards the previous role's data", async () => {
  const account = buildAccount({ role: 'company_staff' });
  const { server, socket } = await renderApp({
    account,
    replies: { 'GET /candidates': buildCandidatePage([buildCandidate()]) },
  });
  await openTab(/Candidates/);
  await screen.findByText('山田 花子');
  server.replies['GET /me'] = { ...account, role: 'fair_staff', company: null };
  server.replies['GET /candidates'] = buildRefusal('forbidden');

  await emitServerEvent(socket, 'connect');

  await screen.findByRole('tab', { name: 'Gate' });
  expect(queryClient.getQueryData(queryKeys.candidates)).toBeUndefined();
});

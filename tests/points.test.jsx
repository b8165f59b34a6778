import { screen } from '@testing-library/react-native';
import { buildPoints, buildReservation } from './support/factories';
import {
  buildPointEntry,
  emitTicketUpdate,
  renderSeeker,
} from './support/seekerJourney';
import { openTab } from './support/steps';

async function openPoints(reply) {
  const app = await renderSeeker({ replies: { 'GET /points': reply } });
  await openTab('Points');
  await screen.findByText('Balance');
  return app;
}

test('an empty history explains how to earn points', async () => {
  await openPoints(buildPoints());

  expect(screen.getByText('How points work')).toBeOnTheScreen();
});

test('the balance shows the cards due and the points to the next', async () => {
  await openPoints(buildPoints({ balance: 1100, cardsDue: 2 }));

  expect(screen.getByText('2 gift cards')).toBeOnTheScreen();
  expect(
    screen.getByText('400 more points for the next card'),
  ).toBeOnTheScreen();
});

test('the cap replaces the promise of a next card', async () => {
  await openPoints(
    buildPoints({ balance: 1100, cardsDue: 1, maxGiftCards: 1 }),
  );

  expect(screen.getByText(/^Up to 1 card at this fair/)).toBeOnTheScreen();
  expect(screen.queryByText(/for the next card/)).toBeNull();
});

test('a redemption names the number of cards', async () => {
  const entries = [buildPointEntry({ reason: 'redeemed', points: -1000 })];
  await openPoints(buildPoints({ entries }));

  expect(
    await screen.findByText('Exchanged for 2 gift cards'),
  ).toBeOnTheScreen();
});

test('a history that ends on screen loads its next page', async () => {
  await openPoints(({ params }) =>
    params.cursor
      ? buildPoints({
          entries: [buildPointEntry({ companyName: 'Owari Energy' })],
        })
      : buildPoints({ entries: [buildPointEntry()], nextCursor: 'next' }),
  );

  expect(await screen.findByText(/Owari Energy$/)).toBeOnTheScreen();
});

test('a ticket update refreshes the balance', async () => {
  const app = await openPoints(buildPoints());
  app.server.replies['GET /points'] = buildPoints({ balance: 300 });

  await emitTicketUpdate(app, buildReservation({ status: 'checked_in' }));

  expect(await screen.findByLabelText('Balance: 300 points')).toBeOnTheScreen();
});

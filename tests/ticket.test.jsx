import { render, screen, waitFor } from '@testing-library/react-native';
import { TicketCard } from '../components/Ticket';
import { applyLanguage } from '../locales';
import { buildFair, buildReservation } from './support/factories';
import {
  buildScheduledFair,
  emitTicketUpdate,
  renderSeeker,
} from './support/seekerJourney';
import { openTab, pressButton } from './support/steps';

const fair = buildFair();
const reserved = buildReservation({ fair });
const checkedIn = {
  ...reserved,
  status: 'checked_in',
  checkedInAt: '2027-01-16T01:02:00Z',
};

async function openTicket(reservation) {
  const app = await renderSeeker({
    fairs: [fair],
    reservations: [reservation],
  });
  await pressButton('My ticket');
  await screen.findByLabelText('Ticket QR code');
  return app;
}

async function openReservations(reservations) {
  await renderSeeker({ reservations });
  await openTab('My page');
  await pressButton('Reservations');
}

test('the ticket card renders without any provider', async () => {
  await applyLanguage('en');

  render(<TicketCard reservation={reserved} holderName="山田 花子" />);

  expect(screen.getByText('Ticket no. 482 913')).toBeOnTheScreen();
});

test('the display is bright and awake while the ticket is shown', async () => {
  const { display } = (await openTicket(reserved)).adapters;

  expect(display.raiseBrightness).toHaveBeenCalledTimes(1);
  expect(display.preventSleep).toHaveBeenCalledTimes(1);
});

test('leaving the ticket restores the display', async () => {
  const { display } = (await openTicket(reserved)).adapters;

  await pressButton('Back');

  expect(display.restoreBrightness).toHaveBeenCalledTimes(1);
  expect(display.allowSleep).toHaveBeenCalledTimes(1);
});

test('a check-in shows its time in Japan and its points', async () => {
  await emitTicketUpdate(await openTicket(reserved), checkedIn);

  expect(
    await screen.findByText('Checked in at 10:02 · +300 points'),
  ).toBeOnTheScreen();
});

test('a walk-in check-in shows no points', async () => {
  await openTicket({ ...checkedIn, walkIn: true });

  expect(screen.getByText('Checked in at 10:02')).toBeOnTheScreen();
});

test('a check-in plays one haptic', async () => {
  const app = await openTicket(reserved);

  await emitTicketUpdate(app, checkedIn);

  await screen.findByLabelText('Ticket status: Checked in');
  expect(app.adapters.haptics.playFeedback.mock.calls).toEqual([['success']]);
});

test.each([
  [0, 0, 'Your points carry over to the next fair'],
  [2, 0, '2 gift cards to collect'],
  [2, 2, '2 gift cards received'],
])(
  'an exit with %i cards due and %i given says "%s"',
  async (cardsDue, cardsGiven, text) => {
    await openTicket({ ...checkedIn, status: 'exited', cardsDue, cardsGiven });

    expect(screen.getByText(text)).toBeOnTheScreen();
  },
);

test('a cancelled ticket shows no QR code', async () => {
  const app = await openTicket(reserved);

  await emitTicketUpdate(app, { ...reserved, status: 'cancelled' });

  await screen.findByText('This reservation was cancelled');
  expect(screen.queryByLabelText('Ticket QR code')).toBeNull();
});

test('a ticket reserved on another phone has its exhibitors fetched', async () => {
  const app = await renderSeeker({ fairs: [fair] });
  await screen.findByText(fair.title);

  await emitTicketUpdate(app, reserved);

  await waitFor(() =>
    expect(
      app.server.listRequests(`GET /fairs/${fair.id}/exhibits`),
    ).toHaveLength(1),
  );
});

test('reservations list upcoming fairs soonest first, then past ones', async () => {
  await openReservations(
    [20, 5, -30].map(dayCount =>
      buildReservation({
        fair: buildScheduledFair(dayCount, { title: `Day ${dayCount}` }),
      }),
    ),
  );

  const titles = await screen.findAllByText(/^Day /);
  expect(titles.map(title => title.props.children)).toEqual([
    'Day 5',
    'Day 20',
    'Day -30',
  ]);
});

test('a past fair opens from its reservation alone', async () => {
  const pastFair = buildScheduledFair(-30);
  await openReservations([buildReservation({ fair: pastFair })]);

  await pressButton(pastFair.title);
  await pressButton('Fair details');

  expect(await screen.findByText(pastFair.venueAddress)).toBeOnTheScreen();
});

test('an empty reservation list leads to the fairs', async () => {
  await openReservations([]);

  await pressButton('Find a fair');

  expect(
    await screen.findByRole('tab', { name: 'Fairs', selected: true }),
  ).toBeOnTheScreen();
});

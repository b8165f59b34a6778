import { screen } from '@testing-library/react-native';
import { reportUnreachable } from '../services/connectivity';
import { buildRefusal, TIMEOUT } from './support/createFakeServer';
import {
  buildAccount,
  buildCompany,
  buildFair,
  buildPoints,
  buildProfile,
  buildReservation,
} from './support/factories';
import {
  buildScheduledFair,
  renderSeeker,
  storeReservation,
} from './support/seekerJourney';
import { performAction, pressButton } from './support/steps';

const queryButton = name => screen.queryByRole('button', { name });

async function openFair(fair, options) {
  const app = await renderSeeker({ fairs: [fair], ...options });
  await pressButton(fair.title);
  return app;
}

describe('fair list', () => {
  test('says so when no fair is scheduled', async () => {
    await renderSeeker({});

    expect(
      await screen.findByText('No fairs scheduled yet.'),
    ).toBeOnTheScreen();
  });

  test('offers the scanner before check-in', async () => {
    const fair = buildFair();
    await renderSeeker({
      fairs: [fair],
      reservations: [buildReservation({ fair })],
    });

    expect(
      await screen.findByRole('button', { name: 'Scan booth' }),
    ).toBeEnabled();
  });

  test('shows a checked-in seeker the way to the first card', async () => {
    const fair = buildFair();
    await renderSeeker({
      fairs: [fair],
      reservations: [buildReservation({ fair, status: 'checked_in' })],
      replies: { 'GET /points': buildPoints({ balance: 400 }) },
    });

    expect(
      await screen.findByText('1 interview to your first gift card'),
    ).toBeOnTheScreen();
  });

  test('offers a reservation on the day, before opening', async () => {
    await renderSeeker({ fairs: [buildScheduledFair(0)] });

    expect(
      await screen.findByRole('button', { name: 'Reserve' }),
    ).toBeEnabled();
  });

  test('issues a walk-in ticket with one tap', async () => {
    const fair = buildFair();
    const { server } = await renderSeeker({ fairs: [fair] });
    server.replies['POST /reservations'] = ({ body }) =>
      storeReservation(server, buildReservation({ fair, walkIn: body.walkIn }));

    await pressButton('Get a walk-in ticket');

    expect(await screen.findByText('Walk-in')).toBeOnTheScreen();
  });

  test('offers no ticket for a cancelled fair', async () => {
    const fair = buildFair({ status: 'cancelled' });
    await renderSeeker({
      fairs: [fair],
      reservations: [buildReservation({ fair })],
    });

    await screen.findByText('Cancelled');
    expect(queryButton(/ticket|Reserve/)).toBeNull();
  });
});

describe('fair detail', () => {
  test('opens from the list without requesting the fair', async () => {
    const fair = buildScheduledFair(5, { consultationNote: 'Second floor' });
    const { server } = await openFair(fair);

    await screen.findByText('Second floor');
    expect(server.listRequests(`GET /fairs/${fair.id}`)).toEqual([]);
  });

  test('counts the exhibitors', async () => {
    const exhibits = ['a', 'b'].map(id => ({ id, company: buildCompany() }));
    await openFair(buildScheduledFair(5), { exhibits });

    expect(await screen.findByText('2 exhibitors')).toBeOnTheScreen();
  });

  test('has no link to exhibitors before publication', async () => {
    await openFair(buildScheduledFair(20, { exhibitorsPublished: false }));

    await screen.findByText(
      'Exhibitors will be announced about two weeks before the fair',
    );
    expect(screen.queryByText('View exhibitors')).toBeNull();
  });

  test('leads to the Companies tab', async () => {
    await openFair(buildScheduledFair(5));

    await pressButton('View exhibitors');

    expect(
      await screen.findByRole('tab', { name: 'Companies', selected: true }),
    ).toBeOnTheScreen();
  });

  test('disables Reserve while offline', async () => {
    const { server } = await openFair(buildScheduledFair(5));
    await screen.findByText('View exhibitors');
    server.replies['GET /health'] = TIMEOUT;

    await performAction(reportUnreachable);

    expect(queryButton('Reserve')).toBeDisabled();
  });
});

describe('reserving', () => {
  const fair = buildScheduledFair(5);

  async function confirmReservation(createReply) {
    const app = await openFair(fair);
    app.server.replies['POST /reservations'] = () => createReply(app.server);
    await pressButton('Reserve');
    await pressButton('Confirm reservation');
    return app;
  }

  test('shows how complete the profile is', async () => {
    const profile = buildProfile({ skills: [], summary: '' });
    await openFair(fair, { account: buildAccount({ profile }) });

    await pressButton('Reserve');

    expect(await screen.findByText('8 of 10 filled in')).toBeOnTheScreen();
  });

  test('asks for notification permission once the ticket exists', async () => {
    const { adapters } = await confirmReservation(server =>
      storeReservation(server, buildReservation({ fair })),
    );

    await screen.findByLabelText('Ticket QR code');
    expect(adapters.notifications.requestPermission).toHaveBeenCalledTimes(1);
  });

  test('ends on the ticket when the server already has one', async () => {
    await confirmReservation(server => {
      storeReservation(server, buildReservation({ fair }));
      return buildRefusal('already_reserved');
    });

    expect(await screen.findByLabelText('Ticket QR code')).toBeOnTheScreen();
  });

  test('offers a walk-in ticket when the fair opened meanwhile', async () => {
    await confirmReservation(server => {
      const fairs = [{ ...fair, status: 'open' }];
      Object.assign(server.replies, { 'GET /fairs': { fairs } });
      return buildRefusal('fair_not_reservable');
    });

    expect(
      await screen.findByRole('button', { name: 'Get a walk-in ticket' }),
    ).toBeEnabled();
  });
});

describe('cancelling', () => {
  const fair = buildScheduledFair(5);
  const reservation = buildReservation({ fair });
  const route = `POST /reservations/${reservation.id}/cancel`;
  const cancelled = { ...reservation, status: 'cancelled' };

  async function openCancelSheet(createReply) {
    const { server } = await openFair(fair, { reservations: [reservation] });
    server.replies[route] = () => createReply(server);
    await pressButton('Cancel reservation');
    return server;
  }

  test('sends nothing when the seeker keeps the reservation', async () => {
    const server = await openCancelSheet();

    await pressButton('Keep reservation');

    expect(server.listRequests(route)).toEqual([]);
  });

  test('allows reserving again', async () => {
    await openCancelSheet(server => storeReservation(server, cancelled));

    await pressButton('Yes, cancel it');

    expect(
      await screen.findByRole('button', { name: 'Reserve' }),
    ).toBeEnabled();
  });

  test('succeeds when an earlier request already cancelled', async () => {
    await openCancelSheet(server => {
      storeReservation(server, cancelled);
      return buildRefusal('not_cancellable');
    });

    await pressButton('Yes, cancel it');

    expect(await screen.findByText('Reservation cancelled')).toBeOnTheScreen();
  });

  test('explains a refusal', async () => {
    await openCancelSheet(() => buildRefusal('not_cancellable'));

    await pressButton('Yes, cancel it');

    expect(
      await screen.findByText('This ticket can no longer be cancelled.'),
    ).toBeOnTheScreen();
  });
});

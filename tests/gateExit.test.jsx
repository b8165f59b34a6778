import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { reportReachable } from '../services/connectivity';
import {
  buildRefusal,
  createDeferredReply,
  createReplySequence,
  TIMEOUT,
} from './support/createFakeServer';
import {
  buildExit,
  buildTicketUpdate,
  buildVisitor,
  buildVisitorPage,
  HANDED_OVER,
  renderDesk,
} from './support/gateDesk';
import {
  emitServerEvent,
  performAction,
  pressButton,
  pressControl,
  scanCode,
} from './support/steps';

const SCAN = 'POST /gate/scan';
const HAND_OVER = 'POST /gate/scans/scan-1/hand-over';
const TWO_CARDS = 'Hand over 2 gift cards';

async function scanAtExit(replies, exit = buildExit()) {
  const app = await renderDesk({
    [SCAN]: exit,
    'GET /gate/visitors': buildVisitorPage(exit),
    ...replies,
  });
  await pressControl('radio', 'Exit');
  await scanCode('token');
  return app;
}

async function changeTicket({ server, socket }, visitor) {
  Object.assign(server.replies, {
    'GET /gate/visitors': buildVisitorPage(visitor),
  });
  await emitServerEvent(
    socket,
    'ticket:update',
    buildTicketUpdate(visitor.reservationId),
  );
}

test('an exit shows the cards and the points', async () => {
  await scanAtExit();

  expect(await screen.findByLabelText(TWO_CARDS)).toBeOnTheScreen();
  ['1,150', '−1,000', '150'].forEach(points =>
    expect(screen.getByText(points)).toBeOnTheScreen(),
  );
});

test('the next ticket waits until the cards are handed over', async () => {
  const { server } = await scanAtExit({ [HAND_OVER]: buildExit(HANDED_OVER) });
  await screen.findByLabelText(TWO_CARDS);

  await scanCode('next');
  await pressButton('Handed over');
  await screen.findByText('2 cards handed over to 山田 花子');
  expect(server.listRequests(SCAN)).toHaveLength(1);
  await scanCode('next');

  await screen.findByLabelText(TWO_CARDS);
  expect(server.listRequests(SCAN)).toHaveLength(2);
});

test('with no cards due, Done records no handover', async () => {
  const { server } = await scanAtExit(
    {},
    buildExit({ cardsDue: 0, pointsRedeemed: 0 }),
  );

  await pressButton('Done');

  await waitFor(() =>
    expect(screen.queryByText('No gift cards due')).toBeNull(),
  );
  expect(server.listRequests(HAND_OVER)).toEqual([]);
});

test('the retry of a lost exit response reuses its requestId', async () => {
  const { server } = await scanAtExit({
    [SCAN]: createReplySequence(TIMEOUT, buildExit()),
  });
  await screen.findByText('Not confirmed');
  await performAction(reportReachable);

  await pressButton('Try again');

  await screen.findByLabelText(TWO_CARDS);
  const [first, second] = server.listRequests(SCAN);
  expect(second.body).toEqual(first.body);
});

test('a ticket still in view is read again after a change of mode', async () => {
  const visitor = buildVisitor();
  const { server } = await scanAtExit({
    [SCAN]: createReplySequence(
      buildRefusal('not_checked_in', { visitor }),
      buildRefusal('ticket_cancelled', { visitor }),
    ),
  });
  await screen.findByText('Not checked in yet');

  await pressControl('radio', 'Check-in');
  await scanCode('token');

  await screen.findByText('This ticket was cancelled');
  expect(server.listRequests(SCAN)[1].body.mode).toBe('check_in');
});

test('a second exit scan shows the cards that are still pending', async () => {
  await scanAtExit({
    [SCAN]: buildRefusal('already_exited', { visitor: buildExit() }),
  });

  expect(await screen.findByLabelText(TWO_CARDS)).toBeOnTheScreen();
  expect(screen.getByText('Already exited')).toBeOnTheScreen();
});

test('pending cards can be handed over from Check-in mode', async () => {
  await renderDesk({
    [SCAN]: buildRefusal('already_exited', { visitor: buildExit() }),
    'GET /gate/visitors': buildVisitorPage(buildExit()),
  });
  await scanCode('token');

  await pressButton('Hand over cards');

  expect(await screen.findByLabelText(TWO_CARDS)).toBeOnTheScreen();
});

test('a refused handover says who already did it', async () => {
  await scanAtExit({
    [HAND_OVER]: buildRefusal('already_handed_over', {
      visitor: buildExit(HANDED_OVER),
    }),
  });

  await pressButton('Handed over');

  expect(
    await screen.findByText('Mori handed over 2 cards at 11:13'),
  ).toBeOnTheScreen();
});

test('a handover with no response keeps the sheet open', async () => {
  await scanAtExit({ [HAND_OVER]: TIMEOUT });

  await pressButton('Handed over');

  await screen.findByText('The server is taking too long. Try again.');
  expect(screen.getByLabelText(TWO_CARDS)).toBeOnTheScreen();
});

test.each([
  ['handed over', buildExit(HANDED_OVER), /Mori handed over 2 cards/],
  ['undone', buildVisitor({ status: 'checked_in' }), /This exit was undone/],
])(
  'an open sheet stops the handover of an exit %s elsewhere',
  async (_, visitor, notice) => {
    const app = await scanAtExit();
    await screen.findByLabelText(TWO_CARDS);

    await changeTicket(app, visitor);

    expect(await screen.findByText(notice)).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Handed over' })).toBeNull();
  },
);

test("the event of this desk's own handover is not shown as another desk's", async () => {
  const reply = createDeferredReply();
  const app = await scanAtExit({ [HAND_OVER]: reply.promise });
  await pressButton('Handed over');

  await changeTicket(app, buildExit(HANDED_OVER));
  await waitFor(() =>
    expect(app.server.listRequests('GET /gate/visitors')).toHaveLength(2),
  );

  await screen.findByRole('button', { name: 'Handed over', busy: true });
  expect(screen.queryByText(/Mori/)).toBeNull();
});

test('pending cards that cannot be checked against other desks carry a warning', async () => {
  await scanAtExit({
    [SCAN]: buildRefusal('already_exited', { visitor: buildExit() }),
    'GET /gate/visitors': buildRefusal('database_unavailable'),
  });

  expect(await screen.findByText(/another desk may have/)).toBeOnTheScreen();
});

test('a double press on "Hand over cards" opens one sheet', async () => {
  await renderDesk({
    [SCAN]: buildRefusal('already_exited', { visitor: buildExit() }),
    'GET /gate/visitors': buildVisitorPage(buildExit()),
  });
  await scanCode('token');
  const button = await screen.findByRole('button', { name: 'Hand over cards' });

  await performAction(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });
  await pressButton('Later');

  expect(screen.queryByLabelText(TWO_CARDS)).toBeNull();
});

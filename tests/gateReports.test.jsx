import { fireEvent, screen } from '@testing-library/react-native';
import { createReplySequence } from './support/createFakeServer';
import {
  buildCheckIn,
  buildExit,
  buildSummary,
  buildTicketUpdate,
  buildVisitor,
  buildVisitorPage,
  FAIR,
  HANDED_OVER,
  renderDesk,
} from './support/gateDesk';
import { emitServerEvent, openTab, pressButton } from './support/steps';

const VISITORS = 'GET /gate/visitors';
const MANUAL_SCAN = `POST /gate/visitors/${buildVisitor().reservationId}/scan`;

describe('visitors', () => {
  test('a search is sent once typing pauses', async () => {
    const { server } = await renderDesk({
      [VISITORS]: ({ params }) =>
        params.query ? buildVisitorPage(buildVisitor()) : buildVisitorPage(),
    });
    await openTab('Visitors');
    const field = await screen.findByLabelText('Name, kana or ticket number');

    ['や', 'やま', 'やまだ '].forEach(text =>
      fireEvent.changeText(field, text),
    );

    await screen.findByText('山田 花子');
    const queries = server
      .listRequests(VISITORS)
      .map(({ params }) => params.query);
    expect(queries).toEqual(['', 'やまだ']);
  });

  test('a visitor is checked in by hand after the birth year is confirmed', async () => {
    await renderDesk({
      [VISITORS]: buildVisitorPage(buildVisitor()),
      [MANUAL_SCAN]: buildCheckIn(),
    });
    await openTab('Visitors');

    await pressButton(/山田 花子/);
    await screen.findByText('1996');
    await pressButton('Year matches: check in');

    expect(await screen.findByText('+300 points')).toBeOnTheScreen();
  });

  test('an exit by hand shows the cards to hand over', async () => {
    const { server } = await renderDesk({
      [VISITORS]: buildVisitorPage(buildCheckIn()),
      [MANUAL_SCAN]: buildExit(),
    });
    await openTab('Visitors');
    await pressButton(/山田 花子/);
    server.replies[VISITORS] = buildVisitorPage(buildExit());

    await pressButton('Year matches: exit');

    expect(
      await screen.findByLabelText('Hand over 2 gift cards'),
    ).toBeOnTheScreen();
  });
});

describe('today', () => {
  test('every figure has its label', async () => {
    await renderDesk({
      'GET /gate/summary': buildSummary({
        reservedCount: 2200,
        arrivedCount: 900,
        walkInCount: 80,
        insideCount: 700,
        exitedCount: 200,
        interviewCount: 1500,
        cardsGiven: 190,
        cardsPending: 4,
        cardsDueInside: 610,
      }),
    });

    await openTab('Today');

    for (const label of [
      'Reserved: 2,200',
      'Arrived: 900',
      'Walk-ins: 80',
      'Inside now: 700',
      'Exited: 200',
      'Interviews: 1,500',
      'Handed over: 190',
      'Pending: 4',
      'Due to those inside: 610',
    ]) {
      expect(await screen.findByLabelText(label)).toBeOnTheScreen();
    }
  });

  test('the chart names the time and count of each half hour', async () => {
    const arrivals = [{ startsAt: `${FAIR.date}T10:30:00+09:00`, count: 12 }];
    await renderDesk({ 'GET /gate/summary': buildSummary({ arrivals }) });

    await openTab('Today');

    expect(
      await screen.findByLabelText('10:30–11:00, 12 arrivals'),
    ).toBeOnTheScreen();
    expect(screen.getByLabelText('11:00–11:30, 0 arrivals')).toBeOnTheScreen();
  });

  test('a pending handover leaves the list once it is completed', async () => {
    await renderDesk({
      'GET /gate/pending-handovers': createReplySequence(
        buildVisitorPage(buildExit()),
        buildVisitorPage(),
      ),
      [VISITORS]: buildVisitorPage(buildExit()),
      'POST /gate/scans/scan-1/hand-over': buildExit(HANDED_OVER),
    });
    await openTab('Today');

    await pressButton(/山田 花子/);
    await pressButton('Handed over');

    expect(
      await screen.findByText('Everyone who has left has their cards.'),
    ).toBeOnTheScreen();
  });
});

test('a ticket update refreshes only the tab that is on screen', async () => {
  const { server, socket } = await renderDesk();
  await openTab('Visitors');
  await screen.findByText('No tickets yet');
  await openTab('Gate');
  server.replies['GET /gate/summary'] = buildSummary({ insideCount: 1 });

  await emitServerEvent(socket, 'ticket:update', buildTicketUpdate());

  await screen.findByText('1 inside');
  expect(server.listRequests(VISITORS)).toHaveLength(1);
});

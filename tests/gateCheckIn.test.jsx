import { screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { reportUnreachable } from '../services/connectivity';
import {
  buildRefusal,
  createDeferredReply,
  createReplySequence,
  TIMEOUT,
} from './support/createFakeServer';
import { buildFair } from './support/factories';
import {
  buildCheckIn,
  buildExit,
  buildScanPage,
  buildScanRecord,
  buildSummary,
  buildVisitor,
  FAIR,
  HANDED_OVER,
  launchStaffApp,
  renderDesk,
} from './support/gateDesk';
import {
  advanceClock,
  performAction,
  pressButton,
  scanCode,
} from './support/steps';

const SCAN = 'POST /gate/scan';
const UNDO = 'POST /gate/scans/scan-1/undo';

describe('fair selection', () => {
  test("today's only fair is selected, with its inside count", async () => {
    await renderDesk({
      'GET /gate/summary': buildSummary({ insideCount: 1412 }),
    });

    expect(await screen.findByText('1,412 inside')).toBeOnTheScreen();
    expect(screen.getByText(FAIR.title)).toBeOnTheScreen();
  });

  test('with two fairs today, scans go to the chosen one', async () => {
    const otherFair = buildFair({ title: 'Engineer Fair' });
    const { server } = await launchStaffApp({ [SCAN]: buildCheckIn() }, [
      FAIR,
      otherFair,
    ]);

    await pressButton(/Engineer Fair/);
    await scanCode('token');

    await screen.findByText('Checked in');
    expect(server.listRequests(SCAN)[0].body.fairId).toBe(otherFair.id);
  });

  test('with no fair today, the next one that is not cancelled is named', async () => {
    const fairs = [
      buildFair({ date: '2099-03-01', status: 'cancelled' }),
      buildFair({ date: '2099-03-10', title: 'Spring Fair' }),
    ];
    await launchStaffApp({}, fairs);

    expect(
      await screen.findByText('The next one is Spring Fair on Tue, Mar 10.'),
    ).toBeOnTheScreen();
  });
});

describe('check-in', () => {
  test('a code reported 30 times makes one request', async () => {
    const { server } = await renderDesk({ [SCAN]: buildCheckIn() });

    for (let index = 0; index < 30; index += 1) await scanCode('token');

    await screen.findByText('+300 points');
    expect(server.listRequests(SCAN)).toHaveLength(1);
  });

  test('a refusal is followed by a check-in with no tap between', async () => {
    await renderDesk({
      [SCAN]: createReplySequence(
        buildRefusal('invalid_ticket'),
        buildCheckIn(),
      ),
    });

    await scanCode('hello');
    await screen.findByText('Not a Meguri ticket');
    await scanCode('token');

    expect(await screen.findByText('Checked in')).toBeOnTheScreen();
    expect(screen.queryByText(/Not a Meguri ticket/)).toBeNull();
  });

  test('tickets that overlap both show their result', async () => {
    const slowReply = createDeferredReply();
    await renderDesk({
      [SCAN]: createReplySequence(slowReply.promise, buildCheckIn()),
    });

    await scanCode('first');
    await scanCode('second');
    await screen.findByText('Checked in');
    await slowReply.sendReply(buildRefusal('invalid_ticket'));

    expect(
      await screen.findByText('Earlier: Not a Meguri ticket'),
    ).toBeOnTheScreen();
    expect(screen.getByText('Checked in')).toBeOnTheScreen();
  });

  test('a result comes with a haptic and an announcement', async () => {
    const { adapters } = await renderDesk({ [SCAN]: buildCheckIn() });

    await scanCode('token');

    await screen.findByText('Checked in');
    expect(adapters.haptics.playFeedback).toHaveBeenCalledWith('success');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      'Checked in · 山田 花子 · With reservation',
    );
  });

  test('the display stays awake', async () => {
    const { adapters } = await renderDesk();

    await screen.findByText('0 inside');

    expect(adapters.display.preventSleep).toHaveBeenCalled();
  });

  test.each([
    [
      'wrong_date',
      buildVisitor({ fairDate: '2099-03-10' }),
      'This ticket is for another day',
      /Tue, Mar 10/,
    ],
    [
      'wrong_fair',
      buildVisitor({ fairTitle: 'Engineer Fair' }),
      'This ticket is for another fair',
      /Engineer Fair/,
    ],
    [
      'ticket_cancelled',
      buildVisitor(),
      'This ticket was cancelled',
      /walk-in ticket/,
    ],
    [
      'already_checked_in',
      buildCheckIn(),
      'Already checked in',
      'Checked in 10:05',
    ],
    [
      'not_checked_in',
      buildVisitor(),
      'Not checked in yet',
      /switch to Check-in/,
    ],
    [
      'already_exited',
      buildExit(HANDED_OVER),
      'Already exited',
      /Mori handed over 2 cards/,
    ],
  ])(
    '%s shows its own text, the name and a detail',
    async (code, visitor, title, detail) => {
      await renderDesk({ [SCAN]: buildRefusal(code, { visitor }) });

      await scanCode('token');

      expect(await screen.findByText(title)).toBeOnTheScreen();
      expect(screen.getByText('山田 花子')).toBeOnTheScreen();
      expect(screen.getByText(detail)).toBeOnTheScreen();
    },
  );
});

describe('without a verdict', () => {
  test('nothing is sent with no connection', async () => {
    const { server } = await renderDesk({ 'GET /health': TIMEOUT });
    await screen.findByText('0 inside');
    await performAction(reportUnreachable);

    await scanCode('token');

    expect(await screen.findByText('Scanning is paused')).toBeOnTheScreen();
    expect(server.listRequests(SCAN)).toEqual([]);
  });

  test("losing the connection clears the last visitor's result", async () => {
    await renderDesk({ [SCAN]: buildCheckIn() });
    await scanCode('token');
    await screen.findByText('Checked in');

    await performAction(reportUnreachable);

    expect(screen.queryByText('Checked in')).toBeNull();
  });

  test('scanning an unconfirmed ticket again reuses its requestId', async () => {
    const { server } = await renderDesk({
      [SCAN]: createReplySequence(
        buildRefusal('database_unavailable'),
        buildCheckIn(),
      ),
    });
    await scanCode('token');
    await screen.findByText('Not confirmed');

    await advanceClock(5000);
    await scanCode('token');

    await screen.findByText('Checked in');
    const [first, second] = server.listRequests(SCAN);
    expect(second.body).toEqual(first.body);
  });

  test('an unconfirmed scan stays in view after the next visitor', async () => {
    await renderDesk({
      [SCAN]: createReplySequence(
        buildRefusal('internal_error'),
        buildCheckIn(),
      ),
    });
    await scanCode('first');
    await screen.findByText('Not confirmed');

    await scanCode('second');

    await screen.findByText('Checked in');
    expect(screen.getByText('Earlier: Not confirmed')).toBeOnTheScreen();
  });

  test('a replay of a scan that was undone is not shown as a check-in', async () => {
    await renderDesk({ [SCAN]: buildCheckIn({ undone: true }) });

    await scanCode('token');

    expect(await screen.findByText('This scan was undone')).toBeOnTheScreen();
  });
});

describe('undo', () => {
  async function undoFromRecentScans() {
    await pressButton('Recent scans');
    await pressButton('Undo the scan of 山田 花子');
    await pressButton('Undo this check-in');
  }

  test('a check-in is undone from its result', async () => {
    const { server } = await renderDesk({
      [SCAN]: buildCheckIn(),
      [UNDO]: buildCheckIn({ undone: true }),
    });
    await scanCode('token');

    await pressButton('Undo');
    await pressButton('Undo this check-in');

    await waitFor(() => expect(screen.queryByText('Checked in')).toBeNull());
    expect(server.listRequests(UNDO)).toHaveLength(1);
  });

  test.each([
    ['accepted', buildCheckIn({ undone: true })],
    ['a retry of one already applied', buildRefusal('not_undoable')],
  ])('an undo from recent scans succeeds when it is %s', async (_, reply) => {
    await renderDesk({
      'GET /gate/scans': createReplySequence(
        buildScanPage(buildScanRecord()),
        ...Array(2).fill(buildScanPage(buildScanRecord({ undone: true }))),
      ),
      [UNDO]: reply,
    });

    await undoFromRecentScans();

    expect(
      await screen.findByText('Check-in undone for 山田 花子'),
    ).toBeOnTheScreen();
    expect(await screen.findByText('Undone')).toBeOnTheScreen();
  });

  test('a refused undo says so', async () => {
    await renderDesk({
      'GET /gate/scans': buildScanPage(buildScanRecord()),
      [UNDO]: buildRefusal('not_undoable'),
    });

    await undoFromRecentScans();

    expect(
      await screen.findByText('This scan can no longer be undone.'),
    ).toBeOnTheScreen();
  });
});

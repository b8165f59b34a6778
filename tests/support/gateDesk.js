import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { buildAccount, buildFair } from './factories';
import renderApp from './renderApp';

export const FAIR = buildFair({ openAt: '10:00', closeAt: '12:00' });

export const buildVisitor = overrides => ({
  reservationId: 'a1b2c3d4-0000-4000-8000-000000000001',
  fairId: FAIR.id,
  fairTitle: FAIR.title,
  fairDate: FAIR.date,
  ticketNumber: '482913',
  name: '山田 花子',
  kana: 'ヤマダ ハナコ',
  birthYear: 1996,
  status: 'reserved',
  walkIn: false,
  checkedInAt: null,
  exitedAt: null,
  cardsDue: 0,
  cardsGiven: 0,
  handedOverAt: null,
  handedOverBy: null,
  exitScanId: null,
  ...overrides,
});

const buildScanFields = () => ({
  scanId: 'scan-1',
  undoDeadline: new Date(Date.now() + 15 * 60 * 1000).toISOString(),
  undone: false,
});

export const buildCheckIn = overrides => ({
  ...buildVisitor({
    status: 'checked_in',
    checkedInAt: `${FAIR.date}T10:05:00+09:00`,
  }),
  ...buildScanFields(),
  mode: 'check_in',
  pointsAdded: 300,
  pointsRedeemed: 0,
  balance: 300,
  ...overrides,
});

/** An exit at 1,150 points, with both cards pending. */
export const buildExit = overrides =>
  buildCheckIn({
    mode: 'exit',
    status: 'exited',
    exitedAt: `${FAIR.date}T11:12:00+09:00`,
    exitScanId: 'scan-1',
    cardsDue: 2,
    pointsAdded: 0,
    pointsRedeemed: 1000,
    balance: 150,
    ...overrides,
  });

export const HANDED_OVER = {
  cardsGiven: 2,
  handedOverAt: `${FAIR.date}T11:13:00+09:00`,
  handedOverBy: 'Mori',
};

export const buildScanRecord = overrides => ({
  ...buildScanFields(),
  mode: 'check_in',
  manual: false,
  scannedAt: new Date().toISOString(),
  refusalCode: null,
  visitor: buildCheckIn(),
  ...overrides,
});

export const buildSummary = overrides => ({
  reservedCount: 0,
  arrivedCount: 0,
  walkInCount: 0,
  insideCount: 0,
  exitedCount: 0,
  interviewCount: 0,
  cardsGiven: 0,
  cardsPending: 0,
  cardsDueInside: 0,
  arrivals: [],
  ...overrides,
});

export const buildVisitorPage = (...visitors) => ({
  visitors,
  nextCursor: null,
});

export const buildScanPage = (...scans) => ({ scans, nextCursor: null });

export const buildTicketUpdate = (id = randomUUID()) => ({
  id,
  fairId: FAIR.id,
});

/** Launches the app as fair staff, by default on a day with FAIR alone. */
export function launchStaffApp(replies, fairs = [FAIR]) {
  return renderApp({
    account: buildAccount({ role: 'fair_staff' }),
    replies: {
      'GET /fairs': { fairs },
      'GET /gate/summary': buildSummary(),
      'GET /gate/visitors': buildVisitorPage(),
      'GET /gate/pending-handovers': buildVisitorPage(),
      'GET /gate/scans': buildScanPage(),
      ...replies,
    },
  });
}

/** Launches the app, and waits until the gate is ready to scan. */
export async function renderDesk(replies) {
  const app = await launchStaffApp(replies);
  await screen.findByTestId('camera', { includeHiddenElements: true });
  return app;
}

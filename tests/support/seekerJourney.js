import { randomUUID } from 'node:crypto';
import { act } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';
import { getJapanDate, toJapanTime } from '../../utils/japanTime';
import { openTab } from './accountSteps';
import { buildFair } from './factories';
import renderApp from './renderApp';

export const buildScheduledFair = (dayCount, overrides) =>
  buildFair({
    date: getJapanDate(addDays(toJapanTime(), dayCount).getTime()),
    status: 'scheduled',
    ...overrides,
  });

export const buildPoints = overrides => ({
  balance: 0,
  cardsDue: 0,
  maxGiftCards: null,
  entries: [],
  nextCursor: null,
  ...overrides,
});

export const buildPointEntry = overrides => ({
  id: randomUUID(),
  reason: 'interview',
  points: 100,
  createdAt: new Date().toISOString(),
  fairId: randomUUID(),
  fairTitle: 'Tokai Job-Change Fair',
  companyName: null,
  ...overrides,
});

/** Opens a seeker's Fairs tab. Every fair has `exhibits` once it is published. */
export async function renderSeeker({
  fairs = [],
  reservations = [],
  exhibits = [],
  replies,
  ...options
}) {
  const exhibitReplies = fairs.map(fair => [
    `GET /fairs/${fair.id}/exhibits`,
    {
      exhibits: fair.exhibitorsPublished ? exhibits : [],
      published: fair.exhibitorsPublished,
      publishAt: fair.exhibitorsPublishAt,
    },
  ]);
  const app = await renderApp({
    ...options,
    replies: {
      'GET /fairs': { fairs },
      'GET /reservations': { reservations },
      ...Object.fromEntries(exhibitReplies),
      ...replies,
    },
  });
  await openTab('Fairs');
  return app;
}

/** Makes the fake server hold `reservation` as the seeker's only one. */
export function storeReservation(server, reservation) {
  Object.assign(server.replies, {
    'GET /reservations': { reservations: [reservation] },
  });
  return reservation;
}

export function emitTicketUpdate({ server, socket }, reservation) {
  storeReservation(server, reservation);
  const { fair, ticketToken, ticketNumber, walkIn, createdAt, ...ticketState } =
    reservation;
  return act(async () => socket.emit('ticket:update', ticketState));
}

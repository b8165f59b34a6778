import { randomUUID } from 'node:crypto';
import { addHours } from 'date-fns/addHours';
import { getJapanDate } from '../../utils/japanTime';
import { buildFair } from './factories';
import renderApp from './renderApp';
import { emitServerEvent } from './steps';

export const buildScheduledFair = (dayCount, overrides) =>
  buildFair({
    date: getJapanDate(addHours(Date.now(), dayCount * 24)),
    status: 'scheduled',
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
export function renderSeeker({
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
  return renderApp({
    ...options,
    replies: {
      'GET /fairs': { fairs },
      'GET /reservations': { reservations },
      ...Object.fromEntries(exhibitReplies),
      ...replies,
    },
  });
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
  return emitServerEvent(socket, 'ticket:update', ticketState);
}

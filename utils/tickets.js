import { getFairStatus, isIssuingTickets } from './fairs';

const FEATURED_STATUS_ORDER = ['checked_in', 'reserved', 'exited'];

/** The server cancels a cancelled fair's tickets up to a minute after the fair. */
export function getTicketStatus({ status, fair }) {
  return fair.status === 'cancelled' && status !== 'exited'
    ? 'cancelled'
    : status;
}

export function findReservation(reservations, fairId) {
  return reservations.find(reservation => reservation.fairId === fairId);
}

/** The reservation of `fair`, with that `fair` in it, unless it is cancelled. */
export function findTicket(reservations, fair) {
  const reservation = findReservation(reservations, fair.id);
  const ticket = reservation && { ...reservation, fair };
  return ticket && getTicketStatus(ticket) !== 'cancelled' ? ticket : undefined;
}

export function isCancellable({ status, fair }) {
  return status === 'reserved' && getFairStatus(fair) === 'scheduled';
}

/** Takes the server's order, latest first. `upcoming` is soonest first. */
export function groupReservations(reservations, today) {
  return {
    upcoming: reservations.filter(({ fair }) => fair.date >= today).reverse(),
    past: reservations.filter(({ fair }) => fair.date < today),
  };
}

/** Those with a ticket, the one in use first; or else one that can be joined. */
function listFeaturedFairs(todayFairs, reservations) {
  const ticketedFairs = FEATURED_STATUS_ORDER.flatMap(status =>
    todayFairs.filter(
      fair => findTicket(reservations, fair)?.status === status,
    ),
  );
  if (ticketedFairs.length > 0) return ticketedFairs;
  const fair = todayFairs.find(isIssuingTickets) ?? todayFairs[0];
  return fair ? [fair] : [];
}

/**
 * Splits `fairs`, soonest first, into the sections of the fair list. `next` is
 * set only on a day with no fair. Cached fairs before `today` are dropped.
 */
export function groupFairs(fairs, reservations, today) {
  const todayFairs = fairs.filter(fair => fair.date === today);
  const laterFairs = fairs.filter(fair => fair.date > today);
  const featured = listFeaturedFairs(todayFairs, reservations);
  const next =
    todayFairs.length === 0 ? laterFairs.find(isIssuingTickets) : undefined;
  return {
    featured,
    next,
    alsoToday: todayFairs.filter(fair => !featured.includes(fair)),
    upcoming: laterFairs.filter(fair => fair !== next),
  };
}

import { findTicket, groupFairs } from './tickets';

/**
 * Chooses whose exhibitors to show: `requestedFairId`, else the fair of today's
 * ticket, else the next fair. `fairs` are soonest first, and can be an old cache.
 * Returns that `fair`, if any, and the `selectableFairs`, which include it.
 */
export default function selectExhibitorFair({
  fairs,
  reservations,
  requestedFairId,
  today,
}) {
  const upcomingFairs = fairs.filter(
    ({ date, status }) => date >= today && status !== 'cancelled',
  );
  // A past fair is known only through its reservation.
  const requestedFair = [
    ...fairs,
    ...reservations.map(reservation => reservation.fair),
  ].find(({ id }) => id === requestedFairId);
  const { featured } = groupFairs(upcomingFairs, reservations, today);

  const fair =
    requestedFair ??
    featured.find(todayFair => findTicket(reservations, todayFair)) ??
    upcomingFairs.find(({ status }) => status !== 'closed') ??
    upcomingFairs[0];
  const isListed = !fair || upcomingFairs.includes(fair);

  return {
    fair,
    selectableFairs: isListed ? upcomingFairs : [fair, ...upcomingFairs],
  };
}

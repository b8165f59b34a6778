import { countPendingCards } from './gateRules';
import { getJapanDate } from './japanTime';

const OPEN_STATUSES = ['reserved', 'checked_in'];

/** The tickets that deleting the account cancels. */
export function listOpenTickets(reservations) {
  return reservations.filter(
    ({ status, fair }) =>
      OPEN_STATUSES.includes(status) && fair.date >= getJapanDate(),
  );
}

export function countUncollectedCards(reservations) {
  return reservations.reduce(
    (total, reservation) => total + countPendingCards(reservation),
    0,
  );
}

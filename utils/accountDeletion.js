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
    (total, { cardsDue, cardsGiven }) => total + cardsDue - cardsGiven,
    0,
  );
}

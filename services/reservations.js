import { httpClient } from './httpClient';

/** @typedef {import('./apiTypes').components['schemas']} Schemas */

/** @returns {Promise<Schemas['ReservationListResponse']>} */
export const fetchReservations = () => httpClient.get('/reservations');

/**
 * @param {Schemas['ReservationRequest']} fields
 * @returns {Promise<Schemas['ReservationResponse']>}
 */
export const createReservation = fields =>
  httpClient.post('/reservations', fields);

/** @returns {Promise<Schemas['ReservationResponse']>} */
export const cancelReservation = reservationId =>
  httpClient.post(`/reservations/${reservationId}/cancel`);

import { httpClient } from './httpClient';

/** @typedef {import('./apiTypes').components['schemas']} Schemas */

/** @returns {Promise<Schemas['PointsResponse']>} */
export const fetchPoints = cursor =>
  httpClient.get('/points', { params: { cursor } });

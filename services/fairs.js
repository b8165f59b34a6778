import { httpClient } from './httpClient';

/** @typedef {import('./apiTypes').components['schemas']} Schemas */

/** @returns {Promise<Schemas['FairListResponse']>} */
export const fetchFairs = () => httpClient.get('/fairs');

/** @returns {Promise<Schemas['FairResponse']>} */
export const fetchFair = fairId => httpClient.get(`/fairs/${fairId}`);

/** @returns {Promise<Schemas['ExhibitListResponse']>} */
export const fetchExhibits = fairId =>
  httpClient.get(`/fairs/${fairId}/exhibits`);

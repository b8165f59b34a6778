import { httpClient } from './httpClient';

/** @typedef {import('./apiTypes').components['schemas']} Schemas */

/** @returns {Promise<Schemas['BoothCodeListResponse']>} */
export const fetchBoothCodes = () => httpClient.get('/booth-codes');

/** @returns {Promise<Schemas['BoothCodeResponse']>} */
export const replaceBoothCode = exhibitId =>
  httpClient.post(`/booth-codes/${exhibitId}/replace`);

import { httpClient } from './httpClient';

const UPLOAD_TIMEOUT_MS = 120000;

/** @typedef {import('./apiTypes').components['schemas']} Schemas */

/** @param {Schemas['SignInCodeRequest']} fields */
export const requestSignInCode = fields =>
  httpClient.post('/auth/request-code', fields);

/**
 * @param {Schemas['VerifyRequest']} fields
 * @returns {Promise<Schemas['SessionResponse']>}
 */
export const verifySignInCode = fields =>
  httpClient.post('/auth/verify', fields);

export const revokeSession = () => httpClient.post('/auth/sign-out');

/** @returns {Promise<Schemas['AccountResponse']>} */
export const fetchAccount = () => httpClient.get('/me');

/**
 * @param {Schemas['AccountRequest']} changes
 * @returns {Promise<Schemas['AccountResponse']>}
 */
export const updateAccount = changes => httpClient.patch('/me', changes);

export const deleteAccount = () => httpClient.delete('/me');

/**
 * @param {Schemas['ProfileRequest']} profile
 * @returns {Promise<Schemas['ProfileResponse']>}
 */
export const saveProfile = profile => httpClient.put('/profile', profile);

/** @returns {Promise<Schemas['CompanySummaryResponse']>} */
export function uploadLogo(file) {
  const body = new FormData();
  body.append('logo', file);
  return httpClient.put('/me/company/logo', body, {
    timeout: UPLOAD_TIMEOUT_MS,
  });
}

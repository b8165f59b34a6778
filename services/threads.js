import { httpClient } from './httpClient';

/** @typedef {import('./apiTypes').components['schemas']} Schemas */

/** @returns {Promise<Schemas['UnreadResponse']>} */
export const fetchUnread = () => httpClient.get('/threads/unread');

/** @returns {Promise<Schemas['ThreadListResponse']>} */
export const fetchThreads = cursor =>
  httpClient.get('/threads', { params: { cursor } });

import { httpClient } from './httpClient';

/** @typedef {import('./apiTypes').components['schemas']} Schemas */

/** @returns {Promise<Schemas['NoticeListResponse']>} */
export const fetchNotices = cursor =>
  httpClient.get('/notices', { params: { cursor } });

/** Marks the given notice and every older one as read. */
export const markNoticesRead = throughNoticeId =>
  httpClient.post('/notices/read', { throughNoticeId });

export const registerPushToken = token =>
  httpClient.put('/me/push-token', { token });

import { httpClient } from './httpClient';
import { emitEvent } from './socketClient';

/** @typedef {import('./apiTypes').components['schemas']} Schemas */

/** @returns {Promise<Schemas['UnreadResponse']>} */
export const fetchUnread = () => httpClient.get('/threads/unread');

/** @returns {Promise<Schemas['ThreadListResponse']>} */
export const fetchThreads = cursor =>
  httpClient.get('/threads', { params: { cursor } });

/** @returns {Promise<Schemas['ThreadResponse']>} */
export const fetchThread = threadId => httpClient.get(`/threads/${threadId}`);

/** @returns {Promise<Schemas['ShareListResponse']>} */
export const fetchShares = threadId =>
  httpClient.get(`/threads/${threadId}/shares`);

/**
 * `cursor` is a sequence: the page ends just before it, or at the newest message.
 * @returns {Promise<Schemas['MessageListResponse']>}
 */
export const fetchMessages = (threadId, cursor) =>
  httpClient.get(`/threads/${threadId}/messages`, { params: { cursor } });

/** @returns {Promise<Schemas['MessageResponse']>} */
export const sendMessage = ({ threadId, text, clientId }) =>
  emitEvent('message:send', { threadId, text, clientId });

/** @returns {Promise<Schemas['ThreadResponse']>} */
export const markThreadRead = (threadId, sequence) =>
  httpClient.post(`/threads/${threadId}/read`, { sequence });

/** @returns {Promise<Schemas['ThreadResponse']>} */
export const blockThread = threadId =>
  httpClient.put(`/threads/${threadId}/block`);

/** @returns {Promise<Schemas['ThreadResponse']>} */
export const unblockThread = threadId =>
  httpClient.delete(`/threads/${threadId}/block`);

/** @param {Schemas['ReportRequest']} report */
export const reportThread = (threadId, report) =>
  httpClient.post(`/threads/${threadId}/reports`, report);

import { httpClient } from './httpClient';

/** @typedef {import('./apiTypes').components['schemas']} Schemas */

/** @returns {Promise<Schemas['InterviewListResponse']>} */
export const fetchInterviews = fairId =>
  httpClient.get('/interviews', { params: { fairId } });

/**
 * @param {Schemas['InterviewRequest']} fields
 * @returns {Promise<Schemas['InterviewPreviewResponse']>}
 */
export const previewInterview = fields =>
  httpClient.post('/interviews/preview', fields);

/**
 * @param {Schemas['InterviewRequest']} fields
 * @returns {Promise<Schemas['InterviewResponse']>}
 */
export const recordInterview = fields => httpClient.post('/interviews', fields);

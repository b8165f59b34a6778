import { httpClient } from './httpClient';

/** @typedef {import('./apiTypes').components['schemas']} Schemas */

const PAGE_SIZE = 200;

/**
 * Fetches every page from `cursor` on.
 * @returns {Promise<Schemas['CandidateResponse'][]>}
 */
export async function fetchAllCandidates(cursor = null) {
  const { candidates, nextCursor } = await httpClient.get('/candidates', {
    params: { cursor, limit: PAGE_SIZE },
  });
  if (!nextCursor) return candidates;
  return candidates.concat(await fetchAllCandidates(nextCursor));
}

/** @returns {Promise<Schemas['CandidateResponse']>} */
export const fetchCandidate = threadId =>
  httpClient.get(`/candidates/${threadId}`);

/**
 * @param {Schemas['CandidateRequest']} changes
 * @returns {Promise<Schemas['CandidateResponse']>}
 */
export const updateCandidate = (threadId, changes) =>
  httpClient.patch(`/candidates/${threadId}`, changes);

import { httpClient } from './httpClient';

/** @typedef {import('./apiTypes').components['schemas']} Schemas */

/** @returns {Promise<Schemas['BookmarkListResponse']>} */
export const fetchBookmarks = () => httpClient.get('/bookmarks');

export const addBookmark = companyId =>
  httpClient.put(`/bookmarks/${companyId}`);

export const removeBookmark = companyId =>
  httpClient.delete(`/bookmarks/${companyId}`);

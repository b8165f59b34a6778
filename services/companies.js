import { httpClient } from './httpClient';

/** @typedef {import('./apiTypes').components['schemas']} Schemas */

/** @returns {Promise<Schemas['CompanyDetailResponse']>} */
export const fetchCompany = companyId =>
  httpClient.get(`/companies/${companyId}`);

/** @returns {Promise<Schemas['InterestResponse']>} */
export const expressInterest = companyId =>
  httpClient.post(`/companies/${companyId}/interest`);

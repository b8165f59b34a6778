import axios from 'axios';
import ApiError from './ApiError';
import { reportReachable, reportUnreachable } from './connectivity';

export const REQUEST_TIMEOUT_MS = 15000;

/** Resolves to the response body, and rejects with an ApiError. */
export const httpClient = axios.create({
  timeout: REQUEST_TIMEOUT_MS,
  transitional: { clarifyTimeoutError: true },
});

let handleUnauthenticated;

export function configureHttpClient({ apiUrl, onUnauthenticated }) {
  httpClient.defaults.baseURL = apiUrl;
  handleUnauthenticated = onUnauthenticated;
}

export function setHttpToken(token) {
  httpClient.defaults.headers.common.Authorization = token && `Bearer ${token}`;
}

/** Turns a path on the server, such as an uploaded logo's, into a URL. */
export function resolveServerUrl(url) {
  return url.startsWith('/') ? httpClient.defaults.baseURL + url : url;
}

function usedCurrentToken(request) {
  const { Authorization } = httpClient.defaults.headers.common;
  return request.headers.Authorization === Authorization;
}

function convertError(error) {
  const body = error.response?.data;
  if (body?.code) {
    reportReachable();
    if (body.code === 'unauthenticated' && usedCurrentToken(error.config)) {
      handleUnauthenticated();
    }
    return new ApiError(body);
  }
  // A proxy refuses an oversized upload with a body of its own.
  if (error.response?.status === 413) {
    return new ApiError({ code: 'payload_too_large' });
  }
  reportUnreachable();
  return new ApiError({
    code: error.code === 'ETIMEDOUT' ? 'timeout' : 'unreachable',
  });
}

function readBody({ data, status }) {
  // A venue's Wi-Fi login page answers 200 with HTML, which must not be cached.
  if (status !== 204 && typeof data !== 'object') throw convertError({});
  reportReachable();
  return data;
}

httpClient.interceptors.response.use(readBody, error => {
  throw convertError(error);
});

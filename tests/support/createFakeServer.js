import { AxiosError } from 'axios';

/** A reply that makes the fake server refuse with an error body. */
export function buildRefusal(code, details = {}) {
  return { refusal: { code, message: code, ...details } };
}

/** A reply that never arrives. */
export const TIMEOUT = { timeout: true };

/**
 * An axios adapter that answers from `replies`, keyed like `'GET /fairs'`. A reply
 * is a body, or a function of the request. Other routes are `not_found`.
 */
export default function createFakeServer(replies) {
  const requests = [];

  async function handleRequest(config) {
    const { pathname } = new URL(config.url, config.baseURL);
    const route = `${config.method.toUpperCase()} ${pathname}`;
    const { data, params } = config;
    const body = typeof data === 'string' ? JSON.parse(data) : data;
    requests.push({ route, body, params });

    const handler = replies[route] ?? buildRefusal('not_found');
    const reply =
      typeof handler === 'function' ? await handler({ body, params }) : handler;
    if (reply === TIMEOUT) throw new AxiosError('', 'ETIMEDOUT', config);
    if (reply.refusal) {
      const response = { status: 409, data: reply.refusal };
      throw new AxiosError('', 'ERR_BAD_REQUEST', config, null, response);
    }
    return { status: 200, data: reply, headers: {}, config };
  }

  const listRequests = route =>
    requests.filter(request => request.route === route);

  return { replies, handleRequest, listRequests };
}

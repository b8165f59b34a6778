import { AxiosError } from 'axios';
import { performAction } from './steps';

/** A reply that makes the fake server refuse with an error body. */
export function buildRefusal(code, details = {}) {
  return { refusal: { code, message: code, ...details } };
}

/** A reply that never arrives. */
export const TIMEOUT = { timeout: true };

/** A reply, `promise`, that stays pending until `sendReply` is called. */
export function createDeferredReply() {
  let resolveReply;
  const promise = new Promise(resolve => {
    resolveReply = resolve;
  });
  return {
    promise,
    sendReply: body => performAction(() => resolveReply(body)),
  };
}

/** Answers each request with the next of `replies`. */
export function createReplySequence(...replies) {
  return () => replies.shift();
}

/**
 * An axios adapter that answers from `replies`, keyed like `'GET /fairs'`. A reply
 * is a body, a promise of one, or a function of the request. Other routes are
 * `not_found`.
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
    const reply = await (typeof handler === 'function'
      ? handler({ body, params })
      : handler);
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

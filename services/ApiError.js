const TRANSIENT_CODES = [
  'timeout',
  'unreachable',
  'database_unavailable',
  'internal_error',
];

/**
 * A failed call. `code` is the server's, or `timeout` or `unreachable` when no
 * reply came, in which case the server may still have applied the request.
 */
export default class ApiError extends Error {
  /** @param {import('./apiTypes').components['schemas']['ErrorResponse']} body */
  constructor({ code, message = code, fields = {}, visitor = null }) {
    super(message);
    this.name = 'ApiError';
    this.code = code;
    this.fields = fields;
    this.visitor = visitor;
    this.isTransient = TRANSIENT_CODES.includes(code);
  }
}

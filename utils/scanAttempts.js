import { countPendingCards } from './gateRules';

/**
 * One request to the gate, and what is known of its result. An `unconfirmed`
 * attempt got no verdict, and the server may or may not have applied it.
 *
 * @typedef {object} ScanAttempt
 * @property {object} request The arguments of `scanTicket`.
 * @property {'pending' | 'accepted' | 'refused' | 'unconfirmed'} status
 * @property {object} [visitor] The ScanResponse itself once accepted.
 * @property {string} [refusalCode]
 */

export function buildAttemptFromScan(request, scan) {
  // A retry replays the first result, which may have been undone since.
  return scan.undone
    ? { request, status: 'refused', refusalCode: 'scan_undone', visitor: scan }
    : { request, status: 'accepted', visitor: scan };
}

export function buildAttemptFromError({ request, visitor }, error) {
  if (error.isTransient) return { request, status: 'unconfirmed', visitor };
  return {
    request,
    status: 'refused',
    refusalCode: error.code,
    visitor: error.visitor ?? visitor,
  };
}

const isPending = ({ status }) => status === 'pending';

const isUnresolved = attempt =>
  isPending(attempt) || attempt.status === 'unconfirmed';

export function hasPendingAttempt(attempts) {
  return attempts.some(isPending);
}

/** Finds the attempt without a verdict for the same ticket and mode. */
export function findUnresolvedAttempt(attempts, fields) {
  return attempts.find(
    attempt =>
      isUnresolved(attempt) &&
      ['mode', 'token', 'reservationId'].every(
        name => attempt.request[name] === fields[name],
      ),
  );
}

export function removeAttempt(attempts, { request }) {
  return attempts.filter(
    attempt => attempt.request.requestId !== request.requestId,
  );
}

export function removeResolvedAttempts(attempts) {
  return attempts.filter(isUnresolved);
}

/**
 * Appends `attempt` in place of the results that staff have had time to read.
 * Results of overlapping scans stay, so that none hides another's refusal.
 */
export function addAttempt(attempts, attempt) {
  const retained = hasPendingAttempt(attempts)
    ? attempts
    : removeResolvedAttempts(attempts);
  return [...removeAttempt(retained, attempt), attempt];
}

export function replaceAttempt(attempts, replacement) {
  const { requestId } = replacement.request;
  return attempts.map(attempt =>
    attempt.request.requestId === requestId ? replacement : attempt,
  );
}

export function hasUnclaimedCards({ refusalCode, visitor }) {
  return refusalCode === 'already_exited' && countPendingCards(visitor) > 0;
}

/** Whether the result is the handover sheet, which stops the scanner. */
export function needsHandover(attempt) {
  return (
    attempt.request.mode === 'exit' &&
    (attempt.status === 'accepted' || hasUnclaimedCards(attempt))
  );
}

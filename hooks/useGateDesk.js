import { onlineManager } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { joinDetails } from '../utils/formatting';
import { describeAttempt } from '../utils/gateTexts';
import {
  addAttempt,
  buildAttemptFromError,
  buildAttemptFromScan,
  findUnresolvedAttempt,
  needsHandover,
  removeAttempt,
  removeResolvedAttempts,
  replaceAttempt,
} from '../utils/scanAttempts';
import { useScanMutation } from './gate';
import useOutcomeFeedback from './useOutcomeFeedback';

/** Sends a screen's scans, and holds their results for ScanResults to show. */
export default function useGateDesk(fairId) {
  const { mutateAsync: sendScan } = useScanMutation();
  const reportOutcome = useOutcomeFeedback();
  const [attempts, setAttempts] = useState([]);
  // A queue, so that a late response cannot replace the sheet that is open.
  const [handovers, setHandovers] = useState([]);
  const [attemptToUndo, setAttemptToUndo] = useState(null);

  // After an outage, the last visitor's result would pass for the next one's.
  useEffect(
    () =>
      onlineManager.subscribe(isOnline => {
        if (!isOnline) setAttempts(removeResolvedAttempts);
      }),
    [],
  );

  function dismissAttempt(attempt) {
    setAttempts(current => removeAttempt(current, attempt));
  }

  function openHandover(handover) {
    const isSameExit = ({ visitor }) =>
      visitor.exitScanId === handover.visitor.exitScanId;
    setHandovers(current =>
      current.some(isSameExit) ? current : [...current, handover],
    );
  }

  function replaceWithHandover(attempt) {
    const { status, visitor } = attempt;
    dismissAttempt(attempt);
    openHandover({
      visitor,
      scan: status === 'accepted' ? visitor : undefined,
    });
  }

  function showResult(attempt) {
    const { outcome, title, detail } = describeAttempt(attempt);
    reportOutcome(outcome, joinDetails(title, attempt.visitor?.name, detail));
    if (needsHandover(attempt)) replaceWithHandover(attempt);
    else setAttempts(current => replaceAttempt(current, attempt));
  }

  /**
   * `fields` are `mode`, and `token` or `reservationId`. Repeating an unconfirmed
   * scan reuses its `requestId`, so that the server returns its first result.
   */
  async function submitScan(fields, visitor) {
    const earlier = findUnresolvedAttempt(attempts, fields);
    if (earlier?.status === 'pending') return;
    const request = earlier?.request ?? {
      ...fields,
      fairId,
      requestId: randomUUID(),
    };
    const attempt = { request, status: 'pending', visitor };
    setAttempts(current => addAttempt(current, attempt));
    showResult(
      await sendScan(request).then(
        scan => buildAttemptFromScan(request, scan),
        error => buildAttemptFromError(attempt, error),
      ),
    );
  }

  return {
    attempts,
    handover: handovers[0],
    attemptToUndo,
    submitScan,
    retryAttempt: ({ request, visitor }) => submitScan(request, visitor),
    dismissAttempt,
    dismissResolvedAttempts: () => setAttempts(removeResolvedAttempts),
    openHandover,
    replaceWithHandover,
    closeHandover: () => setHandovers(current => current.slice(1)),
    setAttemptToUndo,
  };
}

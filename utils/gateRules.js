export function countPendingCards({ cardsDue, cardsGiven }) {
  return cardsDue - cardsGiven;
}

/**
 * What is left to do for the exit `exitScanId`, given the visitor's current state.
 * @returns {'undone' | 'handedOver' | 'due' | 'noCards'}
 */
export function getHandoverStatus(exitScanId, visitor) {
  if (visitor.exitScanId !== exitScanId) return 'undone';
  if (visitor.handedOverAt) return 'handedOver';
  return countPendingCards(visitor) > 0 ? 'due' : 'noCards';
}

/** Whether to offer undo for a recent scan. The server has the last word. */
export function isScanUndoable(record, now = Date.now()) {
  const { mode, scanId, refusalCode, undone, undoDeadline, visitor } = record;
  if (refusalCode || undone || now > Date.parse(undoDeadline)) return false;
  if (mode === 'check_in') return visitor.status === 'checked_in';
  return ['due', 'noCards'].includes(getHandoverStatus(scanId, visitor));
}

/**
 * What staff can do by hand for a visitor.
 * @returns {'check_in' | 'exit' | 'handover' | null}
 */
export function getManualAction(visitor) {
  if (visitor.status === 'reserved') return 'check_in';
  if (visitor.status === 'checked_in') return 'exit';
  return countPendingCards(visitor) > 0 ? 'handover' : null;
}

import { httpClient } from './httpClient';

/** @typedef {import('./apiTypes').components['schemas']} Schemas */

/**
 * Scans a ticket's `token`, or its `reservationId` for a scan by hand.
 * @param {Schemas['ManualScanRequest'] & { token?: string, reservationId?: string }} request
 * @returns {Promise<Schemas['ScanResponse']>}
 */
export const scanTicket = ({ reservationId, ...fields }) =>
  httpClient.post(
    reservationId ? `/gate/visitors/${reservationId}/scan` : '/gate/scan',
    fields,
  );

/** @returns {Promise<Schemas['ScanResponse']>} */
export const handOverCards = scanId =>
  httpClient.post(`/gate/scans/${scanId}/hand-over`);

/** @returns {Promise<Schemas['ScanListResponse']>} */
export const fetchDeviceScans = cursor =>
  httpClient.get('/gate/scans', { params: { cursor } });

/** Also resolves on the retry of an undo whose response was lost. */
export async function undoScan(scanId) {
  try {
    await httpClient.post(`/gate/scans/${scanId}/undo`);
  } catch (error) {
    if (error.code !== 'not_undoable') throw error;
    const { scans } = await fetchDeviceScans();
    if (!scans.some(scan => scan.scanId === scanId && scan.undone)) throw error;
  }
}

/** @returns {Promise<Schemas['VisitorListResponse']>} */
export const fetchVisitors = ({ fairId, query, cursor }) =>
  httpClient.get('/gate/visitors', { params: { fairId, query, cursor } });

/**
 * Reads the current state of `visitor`, whose ticket is cancelled if the search
 * no longer lists it.
 * @returns {Promise<Schemas['VisitorResponse']>}
 */
export async function fetchVisitor(visitor) {
  const { fairId, ticketNumber, reservationId } = visitor;
  const { visitors } = await fetchVisitors({ fairId, query: ticketNumber });
  return (
    visitors.find(match => match.reservationId === reservationId) ?? {
      ...visitor,
      status: 'cancelled',
      exitScanId: null,
    }
  );
}

/** @returns {Promise<Schemas['VisitorListResponse']>} */
export const fetchPendingHandovers = ({ fairId, cursor }) =>
  httpClient.get('/gate/pending-handovers', { params: { fairId, cursor } });

/** @returns {Promise<Schemas['SummaryResponse']>} */
export const fetchGateSummary = fairId =>
  httpClient.get('/gate/summary', { params: { fairId } });

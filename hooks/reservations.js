import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import queryKeys from '../services/queryKeys';
import {
  cancelReservation,
  createReservation,
  fetchReservations,
} from '../services/reservations';
import { findReservation } from '../utils/tickets';

const selectReservations = data => data.reservations;

/** The newest reservation of each fair, latest fair first. */
export function useReservationsQuery() {
  return useQuery({
    queryKey: queryKeys.reservations,
    queryFn: fetchReservations,
    select: selectReservations,
  });
}

/** `already_reserved` is a success: it follows a lost response, or another phone. */
async function createOrFindReservation(fields) {
  try {
    return await createReservation(fields);
  } catch (error) {
    if (error.code !== 'already_reserved') throw error;
    const { reservations } = await fetchReservations();
    return findReservation(reservations, fields.fairId);
  }
}

/** `not_cancellable` is a success when an earlier request cancelled the ticket. */
async function cancelOrFindReservation({ id, fairId }) {
  try {
    return await cancelReservation(id);
  } catch (error) {
    if (error.code !== 'not_cancellable') throw error;
    const { reservations } = await fetchReservations();
    const reservation = findReservation(reservations, fairId);
    if (reservation?.status !== 'cancelled') throw error;
    return reservation;
  }
}

function replaceReservation(reservations, reservation) {
  return reservations
    .filter(({ fairId }) => fairId !== reservation.fairId)
    .concat(reservation)
    .sort((first, second) => second.fair.date.localeCompare(first.fair.date));
}

// Callbacks are hook options, not `mutate` options: `ticket:update` can arrive
// before the response and unmount the caller, which would drop the latter.
function useReservationMutation(mutationFn, { onSuccess, onError } = {}) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess(reservation) {
      queryClient.setQueryData(queryKeys.reservations, data => ({
        reservations: replaceReservation(data?.reservations ?? [], reservation),
      }));
      onSuccess?.();
    },
    onError(error) {
      // A refusal means that the cached fair status is out of date.
      queryClient.invalidateQueries({ queryKey: queryKeys.fairs });
      onError?.(error);
    },
    onSettled() {
      queryClient.invalidateQueries({ queryKey: queryKeys.reservations });
    },
  });
}

/** `mutate` takes `{ fairId, walkIn }`. */
export function useReserveMutation(callbacks) {
  return useReservationMutation(createOrFindReservation, callbacks);
}

/** `mutate` takes the reservation. */
export function useCancelReservationMutation(callbacks) {
  return useReservationMutation(cancelOrFindReservation, callbacks);
}

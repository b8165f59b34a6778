import { useQuery } from '@tanstack/react-query';
import queryKeys from '../services/queryKeys';
import { fetchReservations } from '../services/reservations';

const selectReservations = data => data.reservations;

/** The newest reservation of each fair, latest fair first. */
export function useReservationsQuery() {
  return useQuery({
    queryKey: queryKeys.reservations,
    queryFn: fetchReservations,
    select: selectReservations,
  });
}

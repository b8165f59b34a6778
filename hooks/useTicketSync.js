import { useQueries, useQueryClient } from '@tanstack/react-query';
import { restartQueries } from '../services/queryClient';
import queryKeys from '../services/queryKeys';
import { getJapanDate } from '../utils/japanTime';
import { groupReservations } from '../utils/tickets';
import { getExhibitsQueryOptions, useFairsQuery } from './fairs';
import { useReservationsQuery } from './reservations';
import useSocketEvent from './useSocketEvent';

/** Keeps each upcoming ticket, its fair and its exhibitors in the stored cache. */
function useOfflineTickets() {
  useFairsQuery();
  const { data: reservations = [] } = useReservationsQuery();
  const { upcoming } = groupReservations(reservations, getJapanDate());
  useQueries({
    queries: upcoming
      .filter(({ status }) => status !== 'cancelled')
      .map(({ fairId }) => ({
        ...getExhibitsQueryOptions(fairId),
        notifyOnChangeProps: [],
      })),
  });
}

/** Keeps a seeker's reservations, fairs and points current. */
export default function useTicketSync() {
  const queryClient = useQueryClient();
  useOfflineTickets();

  useSocketEvent('ticket:update', ticketState => {
    // Applied at once, since a request can be slow on a venue's network.
    queryClient.setQueryData(
      queryKeys.reservations,
      data =>
        data && {
          reservations: data.reservations.map(reservation =>
            reservation.id === ticketState.id
              ? { ...reservation, ...ticketState }
              : reservation,
          ),
        },
    );
    [queryKeys.reservations, queryKeys.fairs, queryKeys.points].forEach(
      restartQueries,
    );
  });
}

import { useReservationsQuery } from '../../hooks/reservations';
import { QueryView, Skeleton } from '../common';

/**
 * Calls `children` with the data of `query` and the reservations. It waits for
 * both, so that a ticket holder is never offered "Reserve".
 */
export default function FairQueryView({ query, children }) {
  const reservationsQuery = useReservationsQuery();
  const skeleton = <Skeleton headerHeight={200} rowCount={4} />;
  return (
    <QueryView query={query} skeleton={skeleton}>
      {data => (
        <QueryView query={reservationsQuery} skeleton={skeleton}>
          {reservations => children(data, reservations)}
        </QueryView>
      )}
    </QueryView>
  );
}

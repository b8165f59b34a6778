import selectExhibitorFair from '../utils/selectExhibitorFair';
import { useFairsQuery } from './fairs';
import { useReservationsQuery } from './reservations';
import useToday from './useToday';

/** Applies `selectExhibitorFair` to the cached fairs and reservations. */
export default function useExhibitorFair(requestedFairId) {
  const fairsQuery = useFairsQuery();
  const { data: reservations = [] } = useReservationsQuery();
  const today = useToday();
  const fairs = fairsQuery.data ?? [];

  return {
    fairsQuery,
    ...selectExhibitorFair({ fairs, reservations, requestedFairId, today }),
  };
}

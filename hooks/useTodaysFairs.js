import { useFairsQuery } from './fairs';
import useStaffFair from './useStaffFair';
import useToday from './useToday';

/** Today's fairs for fair staff, with the selection of useStaffFair. */
export default function useTodaysFairs() {
  const query = useFairsQuery();
  const today = useToday();
  const upcomingFairs = query.data ?? [];
  // A fair cancelled during the day stays: its pending cards are still owed.
  const fairs = upcomingFairs.filter(({ date }) => date === today);
  const nextFair = upcomingFairs.find(
    ({ date, status }) => date > today && status !== 'cancelled',
  );
  return { query, fairs, nextFair, ...useStaffFair(fairs) };
}

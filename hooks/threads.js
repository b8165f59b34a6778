import { useQuery } from '@tanstack/react-query';
import queryKeys from '../services/queryKeys';
import { fetchUnread } from '../services/threads';

export function useUnreadQuery() {
  return useQuery({ queryKey: queryKeys.unread, queryFn: fetchUnread });
}

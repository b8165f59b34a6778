import { useMutation, useQueryClient } from '@tanstack/react-query';
import { fetchNotices, markNoticesRead } from '../services/notices';
import queryKeys from '../services/queryKeys';
import usePagedQuery from './usePagedQuery';

/** The user's notices, newest first. */
export function useNoticesQuery() {
  return usePagedQuery({
    queryKey: queryKeys.notices,
    listName: 'notices',
    fetchPage: fetchNotices,
  });
}

export function useMarkNoticesReadMutation() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: markNoticesRead,
    onSuccess: () =>
      queryClient.invalidateQueries({ queryKey: queryKeys.notices }),
  });
}

import {
  useMutation,
  useMutationState,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import {
  addBookmark,
  fetchBookmarks,
  removeBookmark,
} from '../services/bookmarks';
import queryKeys from '../services/queryKeys';

const mutationKey = ['changeBookmark'];

function applyBookmarkChange(bookmarks, { company, isBookmarked }) {
  const otherBookmarks = bookmarks.filter(({ id }) => id !== company.id);
  return isBookmarked ? [company, ...otherBookmarks] : otherBookmarks;
}

/**
 * Bookmarked companies, newest first. Pending changes are applied on top of the
 * cache, so a tap shows at once and a failed one needs no rollback.
 */
export function useBookmarksQuery() {
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: queryKeys.bookmarks,
    queryFn: fetchBookmarks,
  });
  const pendingChanges = useMutationState({
    filters: { mutationKey, status: 'pending' },
    select: mutation => mutation.state.variables,
  });
  const bookmarks = useMemo(
    () => data && pendingChanges.reduce(applyBookmarkChange, data.bookmarks),
    [data, pendingChanges],
  );
  return { data: bookmarks, error, isFetching, refetch };
}

export function useBookmarkedIds() {
  const { data: bookmarks } = useBookmarksQuery();
  return useMemo(() => new Set(bookmarks?.map(({ id }) => id)), [bookmarks]);
}

/** Takes `{ company, isBookmarked }`. Changes reach the server in tap order. */
export function useBookmarkMutation({ onError }) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationKey,
    scope: { id: 'bookmarks' },
    mutationFn: ({ company, isBookmarked }) =>
      isBookmarked ? addBookmark(company.id) : removeBookmark(company.id),
    onSuccess: (_, change) =>
      queryClient.setQueryData(
        queryKeys.bookmarks,
        data =>
          data && { bookmarks: applyBookmarkChange(data.bookmarks, change) },
      ),
    onError,
    onSettled: () => {
      queryClient.invalidateQueries({ queryKey: queryKeys.bookmarks });
    },
  });
}

import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

/**
 * Queries a cursor-paged list. `data` is the first page, with every loaded
 * page's items under `listName`.
 */
export default function usePagedQuery({ listName, fetchPage, ...options }) {
  const query = useInfiniteQuery({
    ...options,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: null,
    getNextPageParam: page => page.nextCursor,
  });
  const pages = query.data?.pages;
  const data = useMemo(
    () =>
      pages && {
        ...pages[0],
        [listName]: pages.flatMap(page => page[listName]),
      },
    [pages, listName],
  );
  const { error, isPaused, isFetching, hasNextPage, refetch } = query;

  function loadMore() {
    if (hasNextPage && !isFetching) query.fetchNextPage();
  }

  return { data, error, isPaused, isFetching, hasNextPage, refetch, loadMore };
}

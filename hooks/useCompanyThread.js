import { useEffect } from 'react';
import { useThreadsQuery } from './threads';

/** Returns the seeker's thread with the company, loading pages until it is found. */
export default function useCompanyThread(companyId) {
  const { data, error, isPaused, loadMore } = useThreadsQuery();
  const thread = data?.threads.find(({ company }) => company.id === companyId);
  const shouldLoadMore = !thread && !error && !isPaused;

  useEffect(() => {
    if (shouldLoadMore) loadMore();
  }, [shouldLoadMore, loadMore]);

  return thread;
}

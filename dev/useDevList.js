import { useQuery } from '@tanstack/react-query';
import { httpClient } from '../services/httpClient';

/** Returns the dev server's `logins` or `codes`. */
export default function useDevList(listName) {
  const { data } = useQuery({
    queryKey: ['dev', listName],
    queryFn: () => httpClient.get(`/dev/${listName}`),
    staleTime: 0,
    meta: { transient: true },
  });
  return data?.[listName] ?? [];
}

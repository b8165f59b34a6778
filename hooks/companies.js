import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { expressInterest, fetchCompany } from '../services/companies';
import queryKeys from '../services/queryKeys';

function listCachedExhibits(queryClient, companyId) {
  return queryClient
    .getQueriesData({ queryKey: queryKeys.exhibitLists })
    .flatMap(([, list]) => list?.exhibits ?? [])
    .filter(exhibit => exhibit.companyId === companyId);
}

/**
 * `data` is `{ company, exhibits }`. Cached exhibitor lists supply it until the
 * server answers, and always supply the exhibit at `fairId`, which can be past.
 */
export function useCompanyQuery(companyId, fairId) {
  const queryClient = useQueryClient();
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: queryKeys.company(companyId),
    queryFn: () => fetchCompany(companyId),
  });
  const cachedExhibits = listCachedExhibits(queryClient, companyId);
  const company = data?.company ?? cachedExhibits[0]?.company;
  const exhibits = [
    ...(data?.exhibits ?? cachedExhibits),
    ...cachedExhibits.filter(exhibit => exhibit.fairId === fairId),
  ];
  return { data: company && { company, exhibits }, error, isFetching, refetch };
}

export function useInterestMutation() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: expressInterest,
    onSuccess: () => {
      queryClient.invalidateQueries({ queryKey: queryKeys.threads });
    },
  });
}

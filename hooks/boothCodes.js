import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { fetchBoothCodes, replaceBoothCode } from '../services/boothCodes';
import queryKeys from '../services/queryKeys';
import { getJapanDate } from '../utils/japanTime';
import useToday from './useToday';

/** Today's codes. An earlier day's are withheld as `isExpired`, and renewed. */
export function useBoothCodesQuery() {
  const today = useToday();
  const { data, dataUpdatedAt, error, isFetching, refetch } = useQuery({
    queryKey: queryKeys.boothCodes,
    queryFn: fetchBoothCodes,
  });
  const isExpired =
    data !== undefined &&
    (getJapanDate(dataUpdatedAt) < today ||
      data.boothCodes.some(({ validOn }) => validOn < today));

  useEffect(() => {
    if (isExpired) refetch();
  }, [isExpired, today, refetch]);

  return {
    data: isExpired ? undefined : data,
    isExpired,
    error,
    isFetching,
    refetch,
  };
}

export function useReplaceBoothCodeMutation() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: replaceBoothCode,
    onSuccess: newCode =>
      queryClient.setQueryData(
        queryKeys.boothCodes,
        data =>
          data && {
            ...data,
            boothCodes: data.boothCodes.map(boothCode =>
              boothCode.exhibitId === newCode.exhibitId ? newCode : boothCode,
            ),
          },
      ),
    // After a lost response, the code may have been replaced all the same.
    onSettled: () => {
      queryClient.invalidateQueries({ queryKey: queryKeys.boothCodes });
    },
  });
}

import {
  skipToken,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import {
  fetchInterviews,
  previewInterview,
  recordInterview,
} from '../services/interviews';
import queryKeys from '../services/queryKeys';

const selectCompanyIds = data =>
  new Set(data.interviews.map(({ companyId }) => companyId));

/** The ids of the companies that interviewed the seeker at the fair. */
export function useInterviewedIds(fairId) {
  const { data } = useQuery({
    queryKey: queryKeys.fairInterviews(fairId),
    queryFn: fairId ? () => fetchInterviews(fairId) : skipToken,
    select: selectCompanyIds,
  });
  return data ?? new Set();
}

/**
 * Takes a scanned code. The result adds the `request` that confirms it, whose
 * `requestId` makes a retry return the first result.
 */
export function usePreviewInterviewMutation() {
  return useMutation({
    mutationFn: async code => {
      const preview = await previewInterview({ code });
      const request = { code, fairId: preview.fairId, requestId: randomUUID() };
      return { ...preview, request };
    },
  });
}

export function useRecordInterviewMutation() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: recordInterview,
    onSuccess: ({ threadId }) => {
      [
        queryKeys.points,
        queryKeys.interviews,
        queryKeys.threads,
        queryKeys.thread(threadId),
        queryKeys.shares(threadId),
      ].forEach(queryKey => queryClient.invalidateQueries({ queryKey }));
    },
  });
}

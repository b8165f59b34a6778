import { skipToken, useMutation, useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import {
  candidateListOptions,
  refreshCandidate,
  saveCandidate,
} from '../services/candidateCache';
import { fetchAllCandidates, fetchCandidate } from '../services/candidates';
import queryKeys from '../services/queryKeys';
import buildCandidateExport from '../utils/candidateExport';
import { sortByActivity } from '../utils/candidates';
import useAdapters from './useAdapters';

/** Every candidate, latest activity first. */
export function useCandidatesQuery() {
  return useQuery({ ...candidateListOptions, select: sortByActivity });
}

/**
 * Reads a candidate from the live list, and fetches one that the list lacks.
 * It is disabled for a null `threadId`. A removed candidate has no `data`, and
 * the error `not_found`.
 */
export function useCandidateQuery(threadId) {
  const { data: listedCandidate } = useQuery({
    ...candidateListOptions,
    enabled: false,
    select: list => list.find(candidate => candidate.threadId === threadId),
  });
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: queryKeys.candidate(threadId),
    queryFn: threadId ? () => fetchCandidate(threadId) : skipToken,
    enabled: Boolean(threadId) && !listedCandidate,
    staleTime: 0,
    meta: { transient: true },
  });

  if (listedCandidate) {
    return { data: listedCandidate, error: null, isFetching, refetch };
  }
  const isRemoved = error?.code === 'not_found';
  return { data: isRemoved ? undefined : data, error, isFetching, refetch };
}

export function useUpdateCandidateMutation(threadId) {
  return useMutation({
    mutationFn: changes => saveCandidate(threadId, changes),
    // A refusal means that the cached candidate is out of date.
    onError: async error => {
      if (!error.isTransient) await refreshCandidate(threadId);
    },
  });
}

export function useExportCandidatesMutation() {
  const { files } = useAdapters();
  return useMutation({
    // Never from the cache, which can hold a seeker who has since been erased.
    mutationFn: async () => {
      const candidates = sortByActivity(await fetchAllCandidates());
      await files.shareCsv(buildCandidateExport(candidates));
    },
  });
}

/** Deletes exported files when a session starts and when it ends. */
export function useExportCleanup() {
  const { files } = useAdapters();
  useEffect(() => {
    files.deleteExports();
    return () => {
      files.deleteExports();
    };
  }, [files]);
}

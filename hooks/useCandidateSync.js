import { useQuery, useQueryClient } from '@tanstack/react-query';
import {
  candidateListOptions,
  refreshCandidate,
  storeThread,
} from '../services/candidateCache';
import queryKeys from '../services/queryKeys';
import { useExportCleanup } from './candidates';
import useSocketEvent from './useSocketEvent';

/** Keeps a company's candidates and booth codes live for the whole session. */
export default function useCandidateSync() {
  const queryClient = useQueryClient();

  // Invalidation alone keeps a first fetch running, which may predate the event.
  async function restartQuery(queryKey) {
    await queryClient.cancelQueries({ queryKey });
    await queryClient.invalidateQueries({ queryKey });
  }

  // An observed list is refetched on each connection, whichever tab is open.
  useQuery({ ...candidateListOptions, notifyOnChangeProps: [] });
  useExportCleanup();

  useSocketEvent('connect', () =>
    [queryKeys.candidates, queryKeys.boothCodes]
      .filter(queryKey => queryClient.getQueryData(queryKey) === undefined)
      .forEach(restartQuery),
  );
  useSocketEvent('thread:update', storeThread);
  useSocketEvent('candidate:update', ({ threadId }) => {
    refreshCandidate(threadId);
    // The booth code carries the interview count.
    restartQuery(queryKeys.boothCodes);
  });
  useSocketEvent('booth-code:update', () => restartQuery(queryKeys.boothCodes));
}

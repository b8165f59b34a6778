import { useQuery } from '@tanstack/react-query';
import {
  candidateListOptions,
  refreshCandidate,
  storeCandidateThread,
} from '../services/candidateCache';
import { restartQueries } from '../services/queryClient';
import queryKeys from '../services/queryKeys';
import { useExportCleanup } from './candidates';
import useSocketEvent from './useSocketEvent';

/** Keeps a company's candidates and booth codes live for the whole session. */
export default function useCandidateSync() {
  // An observed list is refetched on each connection, whichever tab is open.
  useQuery({ ...candidateListOptions, notifyOnChangeProps: [] });
  useExportCleanup();

  useSocketEvent('thread:update', storeCandidateThread);
  useSocketEvent('candidate:update', ({ threadId }) => {
    refreshCandidate(threadId);
    // The booth code carries the interview count.
    restartQueries(queryKeys.boothCodes);
  });
  useSocketEvent('booth-code:update', () =>
    restartQueries(queryKeys.boothCodes),
  );
}

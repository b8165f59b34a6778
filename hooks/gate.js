import {
  keepPreviousData,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import {
  fetchDeviceScans,
  fetchGateSummary,
  fetchPendingHandovers,
  fetchVisitor,
  fetchVisitors,
  handOverCards,
  scanTicket,
  undoScan,
} from '../services/gate';
import queryKeys from '../services/queryKeys';
import useIsOnline from './useIsOnline';
import useIsScreenActive from './useIsScreenActive';
import usePagedQuery from './usePagedQuery';

// Tabs stay mounted. `subscribed` keeps a hidden tab's queries from refetching.

const UNCACHED = { gcTime: 0, meta: { transient: true } };

export function useGateSummaryQuery(fairId) {
  return useQuery({
    queryKey: queryKeys.gateSummary(fairId),
    queryFn: () => fetchGateSummary(fairId),
    subscribed: useIsScreenActive(),
  });
}

export function useVisitorsQuery(fairId, searchText) {
  const isOnline = useIsOnline();
  return usePagedQuery({
    queryKey: queryKeys.gateVisitors(fairId, searchText),
    listName: 'visitors',
    fetchPage: cursor => fetchVisitors({ fairId, query: searchText, cursor }),
    subscribed: useIsScreenActive(),
    // Offline, the previous rows would stay and pass for the search's result.
    placeholderData: isOnline ? keepPreviousData : undefined,
    ...(searchText && UNCACHED),
  });
}

/** Starts from `visitor`, and follows what other desks do to that ticket. */
export function useVisitorQuery(visitor) {
  return useQuery({
    queryKey: queryKeys.gateVisitor(visitor.reservationId),
    queryFn: () => fetchVisitor(visitor),
    initialData: visitor,
    staleTime: 0,
    ...UNCACHED,
  });
}

export function usePendingHandoversQuery(fairId) {
  return usePagedQuery({
    queryKey: queryKeys.pendingHandovers(fairId),
    listName: 'visitors',
    fetchPage: cursor => fetchPendingHandovers({ fairId, cursor }),
    subscribed: useIsScreenActive(),
  });
}

export function useDeviceScansQuery() {
  return usePagedQuery({
    queryKey: queryKeys.deviceScans,
    listName: 'scans',
    fetchPage: fetchDeviceScans,
  });
}

export function useScanMutation() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: scanTicket,
    onSettled: (scan, error, request) => {
      queryClient.invalidateQueries({
        queryKey: queryKeys.gate,
        // Camera scans come too fast to refetch after each; useGateSync does it.
        refetchType: request.reservationId ? 'active' : 'none',
      });
    },
  });
}

function useFollowUpMutation(mutationFn) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSettled: () => {
      queryClient.invalidateQueries({ queryKey: queryKeys.gate });
    },
  });
}

export function useHandOverMutation() {
  return useFollowUpMutation(handOverCards);
}

export function useUndoScanMutation() {
  return useFollowUpMutation(undoScan);
}

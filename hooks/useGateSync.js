import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import queryKeys from '../services/queryKeys';
import createThrottle from '../utils/createThrottle';
import useSocketEvent from './useSocketEvent';

// Every desk receives every scan, which is several a second at opening time.
const REFRESH_INTERVAL_MS = 3000;

/** Keeps the fair staff's figures and lists current. */
export default function useGateSync() {
  const queryClient = useQueryClient();
  const [throttle] = useState(() =>
    createThrottle(
      () => queryClient.invalidateQueries({ queryKey: queryKeys.gate }),
      REFRESH_INTERVAL_MS,
    ),
  );

  useEffect(() => throttle.cancel, [throttle]);

  useSocketEvent('ticket:update', ({ id }) => {
    // Not throttled: an open sheet must learn of another desk's handover at once.
    queryClient.invalidateQueries({ queryKey: queryKeys.gateVisitor(id) });
    throttle.schedule();
  });
}

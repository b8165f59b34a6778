import { onlineManager, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { probeServer } from '../services/connectivity';

/** Returns the `refreshing` and `onRefresh` props of a list. */
export default function usePullToRefresh() {
  const queryClient = useQueryClient();
  const [refreshing, setRefreshing] = useState(false);

  async function onRefresh() {
    setRefreshing(true);
    // A refetch that fails pauses until the app is online; the spinner must not.
    const stopWatching = onlineManager.subscribe(() => setRefreshing(false));
    await (onlineManager.isOnline()
      ? queryClient.refetchQueries({ type: 'active' })
      : probeServer());
    stopWatching();
    setRefreshing(false);
  }

  return { refreshing, onRefresh };
}

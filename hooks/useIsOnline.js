import { onlineManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const getIsOnline = () => onlineManager.isOnline();

export default function useIsOnline() {
  return useSyncExternalStore(onlineManager.subscribe, getIsOnline);
}

import { useIsFocused } from '@react-navigation/native';
import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';

const getIsInForeground = () => focusManager.isFocused();

/** True while the screen is on top and the app is in the foreground. */
export default function useIsScreenActive() {
  const isFocused = useIsFocused();
  const isInForeground = useSyncExternalStore(
    focusManager.subscribe,
    getIsInForeground,
  );
  return isFocused && isInForeground;
}

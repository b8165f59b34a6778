import { useEffect, useId } from 'react';
import useAdapters from './useAdapters';
import useIsScreenActive from './useIsScreenActive';

/** Keeps the display on while the screen is active. */
export function useSleepPrevention() {
  const { display } = useAdapters();
  const isActive = useIsScreenActive();
  const tag = useId();

  useEffect(() => {
    if (!isActive) return undefined;
    display.preventSleep(tag);
    return () => {
      display.allowSleep(tag);
    };
  }, [display, isActive, tag]);
}

/** Raises the brightness while the screen is active, so that a code scans. */
export function useFullBrightness() {
  const { display } = useAdapters();
  const isActive = useIsScreenActive();

  useEffect(() => {
    if (!isActive) return undefined;
    display.raiseBrightness();
    return () => {
      display.restoreBrightness();
    };
  }, [display, isActive]);
}

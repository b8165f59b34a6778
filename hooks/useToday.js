import { useEffect, useState } from 'react';
import { getJapanDate, getMillisecondsUntilTomorrow } from '../utils/japanTime';
import useIsScreenActive from './useIsScreenActive';

/** Returns today's date in Japan, and renders again when it changes. */
export default function useToday() {
  const isActive = useIsScreenActive();
  const [midnightCount, setMidnightCount] = useState(0);

  useEffect(() => {
    if (!isActive) return undefined;
    const timer = setTimeout(
      () => setMidnightCount(midnightCount + 1),
      getMillisecondsUntilTomorrow(),
    );
    return () => clearTimeout(timer);
  }, [isActive, midnightCount]);

  return getJapanDate();
}

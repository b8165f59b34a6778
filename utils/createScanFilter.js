const ABSENCE_MS = 2500;

/**
 * A camera reports a visible code many times a second. The filter passes a code
 * once, and again only after it has been out of view for ABSENCE_MS.
 */
export default function createScanFilter() {
  const lastSeenByCode = new Map();

  return function acceptCode(code, { isPaused }) {
    const now = Date.now();
    lastSeenByCode.forEach((lastSeen, knownCode) => {
      if (now - lastSeen > ABSENCE_MS) lastSeenByCode.delete(knownCode);
    });
    const isRepeat = lastSeenByCode.has(code);
    // A new code seen during a pause stays new, and passes when the pause ends.
    if (isRepeat || !isPaused) lastSeenByCode.set(code, now);
    return !isRepeat && !isPaused;
  };
}

import { useEffect, useRef } from 'react';
import { useMarkThreadReadMutation } from './threads';
import useIsOnline from './useIsOnline';
import useIsScreenActive from './useIsScreenActive';

/** Marks the thread read through `sequence`, while the user can see the screen. */
export default function useReadTracking({ threadId, hasUnread, sequence }) {
  const isActive = useIsScreenActive();
  const isOnline = useIsOnline();
  const { mutate: markRead } = useMarkThreadReadMutation(threadId);
  const markedSequenceRef = useRef(0);

  useEffect(() => {
    const canMark = isActive && isOnline && hasUnread;
    if (!canMark || sequence <= markedSequenceRef.current) return;
    markRead(sequence, {
      onSuccess() {
        markedSequenceRef.current = sequence;
      },
    });
  }, [isActive, isOnline, hasUnread, sequence, markRead]);
}

import { useEffect, useState } from 'react';
import { useMarkNoticesReadMutation } from './notices';
import useIsOnline from './useIsOnline';
import useIsScreenActive from './useIsScreenActive';

/**
 * Marks `notices` read while the screen is active. Returns the ids of those that
 * were unread at any time during this visit, so that they stay highlighted.
 */
export default function useNoticeReadTracking(notices) {
  const isActive = useIsScreenActive();
  const isOnline = useIsOnline();
  const { mutate: markRead } = useMarkNoticesReadMutation();
  const [highlightedIds, setHighlightedIds] = useState([]);
  const unreadIds = notices.filter(({ readAt }) => !readAt).map(({ id }) => id);
  const [newestUnreadId] = unreadIds;

  const addedIds = unreadIds.filter(id => !highlightedIds.includes(id));
  if (addedIds.length > 0) setHighlightedIds([...highlightedIds, ...addedIds]);

  useEffect(() => {
    if (isActive && isOnline && newestUnreadId) markRead(newestUnreadId);
  }, [isActive, isOnline, newestUnreadId, markRead]);

  return highlightedIds;
}

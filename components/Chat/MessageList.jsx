import { FlashList } from '@shopify/flash-list';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { useOlderMessagesMutation } from '../../hooks/messages';
import useAnnouncement from '../../hooks/useAnnouncement';
import useIsOnline from '../../hooks/useIsOnline';
import useReadTracking from '../../hooks/useReadTracking';
import useToday from '../../hooks/useToday';
import { queueResumed } from '../../redux/messageQueueSlice';
import { getContiguousSequence, hasOlderMessages } from '../../utils/messages';
import ChatRow from './ChatRow';
import LatestButton from './LatestButton';
import OlderMessagesButton from './OlderMessagesButton';
import RefusalSheet from './RefusalSheet';

const END_THRESHOLD = 80;

const contentStyle = { paddingBottom: 12 };
const positionOptions = { startRenderingFromBottom: true };

function getLastSequence(viewableItems) {
  return Math.max(
    0,
    ...viewableItems.map(({ item }) => item?.message?.sequence ?? 0),
  );
}

export default function MessageList({
  threadId,
  rows,
  messages,
  side,
  unreadCount,
}) {
  const { t, i18n } = useTranslation();
  const dispatch = useDispatch();
  const today = useToday();
  const isOnline = useIsOnline();
  const olderMutation = useOlderMessagesMutation(threadId);
  const listRef = useRef(null);
  const scrollOffsetRef = useRef(0);
  const [isFollowingEnd, setIsFollowingEnd] = useState(true);
  const [displayedSequence, setDisplayedSequence] = useState(0);
  const [refusedMessage, setRefusedMessage] = useState(null);
  const hasOlder = hasOlderMessages(messages);
  const lastRow = rows.at(-1);

  useReadTracking({
    threadId,
    hasUnread: unreadCount > 0,
    // A message in a gap has not been displayed.
    sequence: Math.min(displayedSequence, getContiguousSequence(messages)),
  });
  useAnnouncement(lastRow.isStalled && t('chat.refusedTitle'));

  function scrollToEnd() {
    listRef.current?.getNativeScrollRef()?.scrollToEnd({ animated: false });
  }

  const lastQueuedKey = lastRow.type === 'queued' ? lastRow.key : null;
  useEffect(() => {
    if (lastQueuedKey) scrollToEnd();
  }, [lastQueuedKey]);

  // Only scrolling upwards leaves the end: a new row or the keyboard does not.
  function handleScroll({ nativeEvent }) {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent;
    const distanceToEnd =
      contentSize.height - layoutMeasurement.height - contentOffset.y;
    if (distanceToEnd < END_THRESHOLD) setIsFollowingEnd(true);
    else if (contentOffset.y < scrollOffsetRef.current)
      setIsFollowingEnd(false);
    scrollOffsetRef.current = contentOffset.y;
  }

  function followEnd() {
    if (isFollowingEnd) scrollToEnd();
  }

  function loadOlder() {
    if (hasOlder && isOnline && !olderMutation.isPending)
      olderMutation.mutate();
  }

  // A refusal holds up every later message of the thread, so it is settled first.
  function handleRetryMark() {
    const refusedRow = rows.find(row => row.message?.refusalCode);
    if (refusedRow) setRefusedMessage(refusedRow.message);
    else dispatch(queueResumed());
  }

  return (
    <View className="flex-1" onLayout={followEnd}>
      <FlashList
        ref={listRef}
        testID="messages"
        tabIndex={0}
        data={rows}
        extraData={i18n.language}
        keyExtractor={row => row.key}
        getItemType={row => row.type}
        renderItem={({ item }) => (
          <ChatRow
            row={item}
            side={side}
            today={today}
            onPressRetryMark={handleRetryMark}
          />
        )}
        ListHeaderComponent={
          hasOlder ? <OlderMessagesButton mutation={olderMutation} /> : null
        }
        contentContainerStyle={contentStyle}
        maintainVisibleContentPosition={positionOptions}
        keyboardShouldPersistTaps="handled"
        onStartReached={loadOlder}
        onStartReachedThreshold={0.5}
        onScroll={handleScroll}
        onContentSizeChange={followEnd}
        onViewableItemsChanged={({ viewableItems }) =>
          setDisplayedSequence(getLastSequence(viewableItems))
        }
      />
      {!isFollowingEnd && (
        <LatestButton unreadCount={unreadCount} onPress={scrollToEnd} />
      )}
      {refusedMessage && (
        <RefusalSheet
          message={refusedMessage}
          onDismiss={() => setRefusedMessage(null)}
        />
      )}
    </View>
  );
}

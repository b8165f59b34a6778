import { View } from 'react-native';
import DaySeparator from './DaySeparator';
import QueuedMessage from './QueuedMessage';
import SentMessage from './SentMessage';
import ShareLine from './ShareLine';

/** Renders one result of buildChatRows. */
export default function ChatRow({ row, side, today, onPressRetryMark }) {
  return (
    <View className="px-4">
      {row.startsDay && <DaySeparator date={row.date} today={today} />}
      {row.type === 'share' && <ShareLine share={row.share} side={side} />}
      {row.type === 'message' && <SentMessage row={row} />}
      {row.type === 'queued' && (
        <QueuedMessage row={row} onPressRetryMark={onPressRetryMark} />
      )}
    </View>
  );
}

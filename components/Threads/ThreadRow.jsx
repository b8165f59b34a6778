import { View } from 'react-native';
import { formatRecentTime } from '../../utils/formatting';
import { AppText, Avatar, Touchable, UnreadBadge } from '../common';
import ThreadPreview from './ThreadPreview';

export default function ThreadRow({ thread, onPress }) {
  return (
    <Touchable className="flex-row items-center gap-3 py-3.5" onPress={onPress}>
      <Avatar {...thread.company} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-center gap-2">
          <AppText variant="rowTitle" numberOfLines={1} className="flex-1">
            {thread.company.name}
          </AppText>
          <AppText variant="secondary" color="textMuted">
            {formatRecentTime(thread.lastActivityAt)}
          </AppText>
        </View>
        <View className="flex-row items-center gap-2">
          <ThreadPreview thread={thread} />
          <UnreadBadge count={thread.unreadCount} />
        </View>
      </View>
    </Touchable>
  );
}

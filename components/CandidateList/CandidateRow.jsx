import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import routes from '../../navigation/routes';
import { formatCareer } from '../../utils/candidates';
import { formatFullName, formatRecentTime } from '../../utils/formatting';
import { AppText, Avatar, Touchable, UnreadBadge } from '../common';
import CandidateBadges from './CandidateBadges';

export default function CandidateRow({ candidate }) {
  const navigation = useNavigation();
  const { threadId, thread, profile } = candidate;
  const name = formatFullName(profile);

  return (
    <Touchable
      className="flex-row items-center gap-3 py-3"
      onPress={() => navigation.navigate(routes.candidateDetail, { threadId })}
    >
      <Avatar round id={threadId} name={name} />
      <View className="flex-1 gap-1">
        <View className="flex-row items-center gap-2">
          <AppText variant="rowTitle" numberOfLines={1} className="flex-1">
            {name}
          </AppText>
          <AppText variant="secondary" color="textMuted">
            {formatRecentTime(thread.lastActivityAt)}
          </AppText>
        </View>
        <View className="min-h-5 flex-row items-center gap-2">
          <AppText
            variant="secondary"
            color="textMuted"
            numberOfLines={1}
            className="flex-1"
          >
            {formatCareer(profile)}
          </AppText>
          <UnreadBadge count={thread.unreadCount} />
        </View>
        <CandidateBadges candidate={candidate} />
      </View>
    </Touchable>
  );
}

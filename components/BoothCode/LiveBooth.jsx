import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useCandidatesQuery } from '../../hooks/candidates';
import { useUnreadQuery } from '../../hooks/threads';
import routes from '../../navigation/routes';
import { findLatestArrival } from '../../utils/candidates';
import { ScrollContent } from '../common';
import ArrivalLine from './ArrivalLine';
import CodeCard from './CodeCard';
import CountCard from './CountCard';

export default function LiveBooth({ boothCode }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: candidates = [] } = useCandidatesQuery();
  const { data: unread } = useUnreadQuery();
  const arrival = findLatestArrival(candidates, boothCode.fair);

  const openGroup = group =>
    navigation.navigate(routes.candidateList, { group });

  return (
    <>
      <ScrollContent>
        <CodeCard boothCode={boothCode} />
        <View className="flex-row gap-3">
          <CountCard
            count={boothCode.interviewCount}
            label={t('boothCode.interviewsToday')}
            onPress={() => openGroup('interviewed')}
          />
          <CountCard
            count={unread?.threadCount}
            label={t('boothCode.unreadChats')}
            onPress={() => openGroup('unread')}
          />
        </View>
      </ScrollContent>
      {arrival && (
        <ArrivalLine
          key={arrival.threadId + arrival.sharedAt}
          candidate={arrival}
        />
      )}
    </>
  );
}

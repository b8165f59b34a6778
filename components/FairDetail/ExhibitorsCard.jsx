import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useExhibitsQuery } from '../../hooks/fairs';
import routes from '../../navigation/routes';
import { formatShortDate } from '../../utils/formatting';
import { AppText, Avatar, Card, Icon } from '../common';
import FairNote from './FairNote';

const MAX_AVATAR_COUNT = 3;

export default function ExhibitorsCard({ fair }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data } = useExhibitsQuery(fair.id);
  const exhibits = data?.exhibits ?? [];

  if (!fair.exhibitorsPublished && !data?.published) {
    return (
      <FairNote
        icon="hourglass-outline"
        title={t('fairDetail.exhibitorsComing')}
        body={t('fairDetail.exhibitorsDate', {
          date: formatShortDate(fair.exhibitorsPublishAt),
        })}
      />
    );
  }

  function openExhibitors() {
    navigation.popTo(routes.tabs, {
      screen: routes.companyList,
      params: { fairId: fair.id },
    });
  }

  return (
    <Card onPress={openExhibitors} className="flex-row items-center gap-3">
      {exhibits.length === 0 ? (
        <Icon name="business-outline" size={22} />
      ) : (
        <View className="flex-row pl-2">
          {exhibits.slice(0, MAX_AVATAR_COUNT).map(({ id, company }) => (
            <View key={id} className="-ml-2 rounded-input bg-surface p-0.5">
              <Avatar {...company} size={36} />
            </View>
          ))}
        </View>
      )}
      <View className="flex-1">
        <AppText variant="rowTitle">
          {exhibits.length === 0
            ? t('fairDetail.exhibitors')
            : t('fairDetail.exhibitorCount', { count: exhibits.length })}
        </AppText>
        <AppText variant="secondary" color="textMuted">
          {t('fairDetail.viewExhibitors')}
        </AppText>
      </View>
      <Icon name="chevron-forward" size={18} color="textMuted" />
    </Card>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useNoticesQuery } from '../../hooks/notices';
import routes from '../../navigation/routes';
import { IconButton } from '../common';

export default function NoticeBell() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data } = useNoticesQuery();
  const hasUnread = data?.notices.some(notice => !notice.readAt);

  return (
    <IconButton
      icon="notifications-outline"
      label={t(hasUnread ? 'notices.bellUnread' : 'notices.title')}
      onPress={() => navigation.navigate(routes.noticeList)}
    >
      {hasUnread && (
        <View className="absolute right-2.5 top-2.5 h-2.5 w-2.5 rounded-full bg-accent" />
      )}
    </IconButton>
  );
}

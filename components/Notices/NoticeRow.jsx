import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatRecentTime, joinDetails } from '../../utils/formatting';
import { AppText, Badge, Touchable } from '../common';
import NoticeIcon from './NoticeIcon';

export default function NoticeRow({ notice, companyName, isNew, onPress }) {
  const { t } = useTranslation();
  return (
    <Touchable className="flex-row gap-3 py-3.5" onPress={onPress}>
      <NoticeIcon kind={notice.kind} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-start gap-2">
          <AppText variant="bodyStrong" className="flex-1">
            {notice.title}
          </AppText>
          {isNew && <Badge label={t('notices.new')} tone="accent" />}
        </View>
        <AppText color={isNew ? 'primary' : 'textMuted'}>{notice.body}</AppText>
        <AppText variant="secondary" color="textMuted">
          {joinDetails(formatRecentTime(notice.createdAt), companyName)}
        </AppText>
      </View>
    </Touchable>
  );
}

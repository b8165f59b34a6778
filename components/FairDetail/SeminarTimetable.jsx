import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, RowGroup, SectionTitle } from '../common';

const timeStyle = { fontVariant: ['tabular-nums'] };

export default function SeminarTimetable({ seminars }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionTitle>{t('fairDetail.seminars')}</SectionTitle>
      <RowGroup>
        {seminars.map(({ id, title, room, startAt, endAt }) => (
          <View key={id} accessible className="flex-row gap-3 py-3">
            <View className="min-w-12">
              <AppText variant="bodyStrong" style={timeStyle}>
                {startAt}
              </AppText>
              <AppText variant="secondary" color="textMuted" style={timeStyle}>
                {endAt}
              </AppText>
            </View>
            <View className="my-0.5 w-[3px] rounded-full bg-accent" />
            <View className="flex-1">
              <AppText variant="bodyStrong">{title}</AppText>
              <AppText variant="secondary" color="textMuted">
                {room}
              </AppText>
            </View>
          </View>
        ))}
      </RowGroup>
    </>
  );
}

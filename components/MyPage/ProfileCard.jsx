import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatFullName, joinDetails } from '../../utils/formatting';
import { buildFormValues, measureProgress } from '../../utils/profileForm';
import { AppButton, AppText, Avatar, HeaderCard, ProgressBar } from '../common';

const MAX_LARGE_NAME_LENGTH = 12;

export default function ProfileCard({ account: { id, profile }, onEdit }) {
  const { t } = useTranslation();
  const name = formatFullName(profile);
  const { ratio } = measureProgress(buildFormValues(profile));
  const completeness = t('myPage.completeness', {
    percent: Math.round(ratio * 100),
  });

  return (
    <HeaderCard className="gap-4">
      <View className="flex-row items-center gap-3 pr-20">
        <Avatar round id={id} name={name} size={56} />
        <View className="flex-1">
          <AppText
            variant={
              name.length > MAX_LARGE_NAME_LENGTH ? 'bodyStrong' : 'cardTitle'
            }
            color="surface"
          >
            {name}
          </AppText>
          <AppText
            variant="secondary"
            color="textMutedInverse"
            numberOfLines={2}
          >
            {profile.kana}
          </AppText>
        </View>
      </View>
      <View className="gap-2">
        <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
          <AppText variant="bodyStrong" color="surface">
            {joinDetails(
              t(`jobCategories.${profile.desiredCategory}`),
              profile.prefecture && t(`prefectures.${profile.prefecture}`),
            )}
          </AppText>
          <AppText variant="secondary" color="textMutedInverse">
            {completeness}
          </AppText>
        </View>
        <ProgressBar dark progress={ratio} label={completeness} />
      </View>
      <AppButton
        variant="raised"
        icon="create-outline"
        label={t('myPage.editProfile')}
        onPress={onEdit}
      />
    </HeaderCard>
  );
}

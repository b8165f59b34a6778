import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import routes from '../../navigation/routes';
import { buildFormValues, measureProgress } from '../../utils/profileForm';
import { AppButton, AppText, Badge, Card, ProgressBar } from '../common';

export default function ProfileCompleteness({ profile }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { ratio, filledCount, fieldCount, emptyNames } = measureProgress(
    buildFormValues(profile),
  );
  const isComplete = emptyNames.length === 0;

  return (
    <Card className="gap-3">
      <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
        <AppText role="heading" variant="rowTitle">
          {t('reservationConfirm.profile')}
        </AppText>
        <AppText variant="secondary" color="textMuted">
          {t('reservationConfirm.filled', { filledCount, fieldCount })}
        </AppText>
      </View>
      <ProgressBar
        progress={ratio}
        label={t('reservationConfirm.completeness')}
      />
      <AppText variant="secondary" color="textMuted">
        {t(
          isComplete
            ? 'reservationConfirm.complete'
            : 'reservationConfirm.incomplete',
        )}
      </AppText>
      {!isComplete && (
        <View className="flex-row flex-wrap gap-1.5">
          {emptyNames.map(name => (
            <Badge key={name} label={t(`profileFields.${name}`)} />
          ))}
        </View>
      )}
      <AppButton
        variant="link"
        icon="create-outline"
        label={t('reservationConfirm.editProfile')}
        className="-my-2"
        onPress={() => navigation.navigate(routes.profileEdit)}
      />
    </Card>
  );
}

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge } from '../common';

/** A neutral badge with `label`, then the marks that apply to an exhibit. */
export default function ExhibitBadges({
  label,
  isInterviewed,
  engineerHiring,
}) {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap gap-1.5">
      <Badge label={label} />
      {isInterviewed && (
        <Badge
          label={t('companies.interviewed')}
          tone="success"
          icon="checkmark"
        />
      )}
      {engineerHiring && (
        <Badge label={t('companies.engineerHiring')} tone="info" />
      )}
    </View>
  );
}

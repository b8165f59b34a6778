import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import describeProfile from '../../utils/describeProfile';
import {
  formatShortDate,
  formatTime,
  joinDetails,
} from '../../utils/formatting';
import { Card, DetailRows, ListRow, SectionTitle } from '../common';

export default function SharedProfile({ candidate }) {
  const { t } = useTranslation();
  const { profile, interviewed, fairTitle, sharedAt } = candidate;
  // IdentityCard shows these.
  const omittedLabels = [t('profileFields.name'), t('profileFields.kana')];
  const rows = describeProfile(profile).filter(
    ({ label }) => !omittedLabels.includes(label),
  );

  return (
    <>
      <SectionTitle>{t('candidates.profileTitle')}</SectionTitle>
      <Card className="pt-1">
        <ListRow
          icon={interviewed ? 'qr-code-outline' : 'chatbubble-outline'}
          title={t(
            interviewed
              ? 'candidates.sharedAtBooth'
              : 'candidates.sharedByInterest',
          )}
          subtitle={joinDetails(
            fairTitle,
            `${formatShortDate(sharedAt)} ${formatTime(sharedAt)}`,
          )}
        />
        <View className="mb-3 h-px bg-divider" />
        <DetailRows rows={rows} />
      </Card>
    </>
  );
}

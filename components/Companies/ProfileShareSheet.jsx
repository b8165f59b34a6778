import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import describeProfile from '../../utils/describeProfile';
import { AppText, ConfirmSheet, DetailRows } from '../common';
import CompanyHeading from './CompanyHeading';

/** Asks for consent to send `profile` to `company`, showing every field in full. */
export default function ProfileShareSheet({
  company,
  profile,
  subtitle,
  badge,
  note,
  ...confirmProps
}) {
  const { t } = useTranslation();
  return (
    <ConfirmSheet
      label={company.name}
      confirmLabel={t('profileShare.send')}
      {...confirmProps}
    >
      <CompanyHeading company={company} avatarSize={52}>
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <AppText variant="secondary" color="textMuted" className="shrink">
            {subtitle}
          </AppText>
          {badge}
        </View>
      </CompanyHeading>
      <View>
        <AppText variant="bodyStrong">{t('profileShare.heading')}</AppText>
        {note && (
          <AppText variant="secondary" color="textMuted">
            {note}
          </AppText>
        )}
      </View>
      <DetailRows
        rows={describeProfile(profile)}
        className="rounded-card bg-background p-4"
      />
    </ConfirmSheet>
  );
}

import { useTranslation } from 'react-i18next';
import { Badge } from '../common';
import { ProfileShareSheet } from '../Companies';

/** Confirms a scanned booth, and says whether it earns points. */
export default function InterviewSheet({ preview, ...confirmProps }) {
  const { t } = useTranslation();
  const { company, profile, boothNo, pointsAdded, alreadyInterviewed } =
    preview;
  const badge = alreadyInterviewed ? (
    <Badge label={t('boothScanner.alreadyInterviewed')} tone="warning" />
  ) : (
    <Badge
      label={t('common.pointsAdded', { points: pointsAdded })}
      tone="accent"
    />
  );

  return (
    <ProfileShareSheet
      company={company}
      profile={profile}
      subtitle={t('common.booth', { boothNo })}
      badge={badge}
      note={alreadyInterviewed && t('boothScanner.repeatNote')}
      {...confirmProps}
    />
  );
}

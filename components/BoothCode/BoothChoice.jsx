import { useTranslation } from 'react-i18next';
import {
  AppText,
  FairOptionCard,
  ScrollContent,
  SectionTitle,
} from '../common';

export default function BoothChoice({ boothCodes, onChoose }) {
  const { t } = useTranslation();
  return (
    <ScrollContent>
      <SectionTitle>{t('boothCode.chooseFairTitle')}</SectionTitle>
      <AppText color="textMuted">{t('boothCode.chooseFairBody')}</AppText>
      {boothCodes.map(({ fair, boothNo }) => (
        <FairOptionCard key={fair.id} fair={fair} onChoose={onChoose}>
          <AppText variant="bodyStrong" color="accentText">
            {t('common.booth', { boothNo })}
          </AppText>
        </FairOptionCard>
      ))}
    </ScrollContent>
  );
}

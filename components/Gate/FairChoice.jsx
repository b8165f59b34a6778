import { useTranslation } from 'react-i18next';
import { formatStaffFairTitle } from '../../utils/gateTexts';
import { AppText, FairOptionCard, HeaderCard } from '../common';

export default function FairChoice({ fairs, onChoose }) {
  const { t } = useTranslation();
  return (
    <>
      <HeaderCard className="gap-2">
        <AppText
          role="heading"
          variant="cardTitle"
          color="surface"
          className="pr-20"
        >
          {t('staffFair.chooseTitle')}
        </AppText>
        <AppText color="textMutedInverse" className="pr-16">
          {t('staffFair.chooseBody')}
        </AppText>
      </HeaderCard>
      {fairs.map(fair => (
        <FairOptionCard
          key={fair.id}
          fair={fair}
          title={formatStaffFairTitle(fair)}
          onChoose={onChoose}
        />
      ))}
    </>
  );
}

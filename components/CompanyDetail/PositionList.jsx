import { useTranslation } from 'react-i18next';
import formatSalary from '../../utils/formatSalary';
import { joinDetails } from '../../utils/formatting';
import { AppText, Card, Icon, SectionTitle } from '../common';

export default function PositionList({ positions }) {
  const { t } = useTranslation();
  return (
    <>
      <SectionTitle>{t('companyDetail.positions')}</SectionTitle>
      {positions.map(position => (
        <Card key={position.id} accessible className="gap-0.5">
          <AppText variant="rowTitle">{position.title}</AppText>
          <AppText variant="bodyStrong" color="accentText">
            {formatSalary(position)}
          </AppText>
          <AppText variant="secondary" color="textMuted">
            {joinDetails(
              t(`employmentTypes.${position.employmentType}`),
              position.location,
            )}
          </AppText>
        </Card>
      ))}
      {positions.length === 0 && (
        <Card className="flex-row items-center gap-3">
          <Icon name="briefcase-outline" size={24} color="textMuted" />
          <AppText color="textMuted" className="flex-1">
            {t('companyDetail.noPositions')}
          </AppText>
        </Card>
      )}
    </>
  );
}

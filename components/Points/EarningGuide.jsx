import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import apiRules from '../../constants/apiRules.json';
import routes from '../../navigation/routes';
import { AppButton, RowGroup, SectionTitle } from '../common';
import PointRow from './PointRow';

const POINTS_BY_REASON = {
  reserved_visit: apiRules.points.visit,
  interview: apiRules.points.interview,
  redeemed: -apiRules.points.perCard,
};

export default function EarningGuide() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <SectionTitle>{t('points.guideTitle')}</SectionTitle>
      <RowGroup>
        {Object.entries(POINTS_BY_REASON).map(([reason, points]) => (
          <PointRow
            key={reason}
            reason={reason}
            points={points}
            title={t(`points.guide.${reason}.title`)}
            subtitle={t(`points.guide.${reason}.body`)}
          />
        ))}
      </RowGroup>
      <AppButton
        label={t('fairs.find')}
        onPress={() => navigation.navigate(routes.fairList)}
      />
    </>
  );
}

import { useTranslation } from 'react-i18next';
import { StaffFairView } from '../components/Gate';
import { TodayReport } from '../components/Today';

export default function TodayScreen() {
  const { t } = useTranslation();
  return (
    <StaffFairView title={t('tabs.today')}>
      {fair => <TodayReport fair={fair} />}
    </StaffFairView>
  );
}

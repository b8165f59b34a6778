import { useTranslation } from 'react-i18next';
import { StaffFairView } from '../components/Gate';
import { VisitorDesk } from '../components/Visitors';

export default function VisitorListScreen() {
  const { t } = useTranslation();
  return (
    <StaffFairView title={t('tabs.visitors')}>
      {fair => <VisitorDesk fair={fair} />}
    </StaffFairView>
  );
}

import { useTranslation } from 'react-i18next';
import { GateScanner, StaffFairView } from '../components/Gate';

export default function GateScannerScreen() {
  const { t } = useTranslation();
  return (
    <StaffFairView title={t('tabs.gate')}>
      {fair => <GateScanner fair={fair} />}
    </StaffFairView>
  );
}

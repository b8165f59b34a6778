import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import routes from '../../navigation/routes';
import { AppButton } from '../common';

export default function ScanBoothButton(buttonProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <AppButton
      icon="scan"
      label={t('ticket.scanBooth')}
      onPress={() => navigation.navigate(routes.boothScanner)}
      {...buttonProps}
    />
  );
}

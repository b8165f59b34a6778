import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import routes from '../../navigation/routes';
import { AppButton } from '../common';

export default function TicketButton({ fairId, ...buttonProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <AppButton
      icon="qr-code"
      label={t('ticket.title')}
      onPress={() =>
        navigation.navigate(routes.ticket, { fairId }, { pop: true })
      }
      {...buttonProps}
    />
  );
}

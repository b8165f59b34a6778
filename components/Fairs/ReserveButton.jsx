import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useReserveMutation } from '../../hooks/reservations';
import useNotificationPrompt from '../../hooks/useNotificationPrompt';
import useRequireProfile from '../../hooks/useRequireProfile';
import routes from '../../navigation/routes';
import { formatError } from '../../utils/formatting';
import { showToast, WriteButton } from '../common';

/** Starts a reservation, or issues a walk-in ticket at once while `fair` is open. */
export default function ReserveButton({ fair, ...buttonProps }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requireProfile = useRequireProfile();
  const promptForNotifications = useNotificationPrompt();
  const fairId = fair.id;
  const walkIn = fair.status === 'open';

  const walkInMutation = useReserveMutation({
    onSuccess() {
      navigation.navigate(routes.ticket, { fairId }, { pop: true });
      promptForNotifications();
    },
    onError: error => showToast('error', formatError(error)),
  });

  function startReservation() {
    if (walkIn) walkInMutation.mutate({ fairId, walkIn });
    else navigation.navigate(routes.reservationConfirm, { fairId });
  }

  return (
    <WriteButton
      label={t(walkIn ? 'fairs.getWalkIn' : 'fairs.reserve')}
      loading={walkInMutation.isPending}
      onPress={() => requireProfile(startReservation)}
      {...buttonProps}
    />
  );
}

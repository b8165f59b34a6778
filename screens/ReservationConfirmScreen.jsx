import { useTranslation } from 'react-i18next';
import { Screen, StackHeader } from '../components/common';
import { FairQueryView } from '../components/Fairs';
import { ReservationForm } from '../components/ReservationConfirm';
import { useFairQuery } from '../hooks/fairs';
import { findTicket } from '../utils/tickets';

export default function ReservationConfirmScreen({ route }) {
  const { t } = useTranslation();
  const fairQuery = useFairQuery(route.params.fairId);
  return (
    <Screen header={<StackHeader title={t('reservationConfirm.title')} />}>
      <FairQueryView query={fairQuery}>
        {(fair, reservations) => (
          <ReservationForm
            fair={fair}
            hasTicket={Boolean(findTicket(reservations, fair))}
          />
        )}
      </FairQueryView>
    </Screen>
  );
}

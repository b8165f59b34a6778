import { useTranslation } from 'react-i18next';
import { QueryView, Screen, StackHeader } from '../components/common';
import { ReservationSections } from '../components/ReservationList';
import { useReservationsQuery } from '../hooks/reservations';

export default function ReservationListScreen() {
  const { t } = useTranslation();
  const query = useReservationsQuery();
  return (
    <Screen header={<StackHeader title={t('reservationList.title')} />}>
      <QueryView query={query}>
        {reservations => <ReservationSections reservations={reservations} />}
      </QueryView>
    </Screen>
  );
}

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import useToday from '../../hooks/useToday';
import routes from '../../navigation/routes';
import { formatDate } from '../../utils/formatting';
import { getTicketStatus, groupReservations } from '../../utils/tickets';
import { ScrollContent, SectionTitle, StatusView } from '../common';
import { FairRow } from '../Fairs';

export default function ReservationSections({ reservations }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const today = useToday();
  const { upcoming, past } = groupReservations(reservations, today);

  const renderRow = reservation => {
    const { id, fair, fairId } = reservation;
    return (
      <FairRow
        key={id}
        fair={fair}
        ticketStatus={getTicketStatus(reservation)}
        detail={
          fair.date < today ? formatDate(fair.date, 'yearMonthDay') : null
        }
        onPress={() => navigation.navigate(routes.ticket, { fairId })}
      />
    );
  };

  return (
    <ScrollContent>
      {upcoming.length > 0 && (
        <SectionTitle>{t('fairs.upcoming')}</SectionTitle>
      )}
      {upcoming.map(renderRow)}
      {past.length > 0 && (
        <SectionTitle>{t('reservationList.past')}</SectionTitle>
      )}
      {past.map(renderRow)}
      {reservations.length === 0 && (
        <StatusView
          icon="ticket-outline"
          title={t('reservationList.emptyTitle')}
          body={t('reservationList.emptyBody')}
          action={{
            label: t('fairs.find'),
            onPress: () =>
              navigation.popTo(routes.tabs, { screen: routes.fairList }),
          }}
        />
      )}
    </ScrollContent>
  );
}

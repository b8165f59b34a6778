import { useTranslation } from 'react-i18next';
import {
  IconButton,
  QueryView,
  Screen,
  ScrollContent,
  Skeleton,
  StackHeader,
  StatusView,
} from '../components/common';
import { TicketContent } from '../components/Ticket';
import { useReservationsQuery } from '../hooks/reservations';
import routes from '../navigation/routes';
import { findReservation, getTicketStatus } from '../utils/tickets';

export default function TicketScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { fairId } = route.params;
  const query = useReservationsQuery();
  const reservation = findReservation(query.data ?? [], fairId);
  const dark = Boolean(reservation);
  const hasCode = reservation && getTicketStatus(reservation) !== 'cancelled';

  const fairAction = {
    label: t('ticket.viewFair'),
    onPress: () =>
      navigation.navigate(routes.fairDetail, { fairId }, { pop: true }),
  };
  const header = (
    <StackHeader
      dark={dark}
      title={t('ticket.title')}
      action={
        reservation && (
          <IconButton
            icon="information-circle-outline"
            color="surface"
            {...fairAction}
          />
        )
      }
    />
  );

  return (
    <Screen
      dark={dark}
      header={header}
      offlineText={hasCode ? t('ticket.offline') : undefined}
    >
      <QueryView
        query={query}
        skeleton={<Skeleton headerHeight={520} rowCount={0} />}
      >
        {() =>
          reservation ? (
            <TicketContent key={reservation.id} reservation={reservation} />
          ) : (
            <ScrollContent>
              <StatusView
                icon="ticket-outline"
                title={t('ticket.missingTitle')}
                body={t('reservationList.emptyBody')}
                action={fairAction}
              />
            </ScrollContent>
          )
        }
      </QueryView>
    </Screen>
  );
}

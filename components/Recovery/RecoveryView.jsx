import { useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import useIsOnline from '../../hooks/useIsOnline';
import queryKeys from '../../services/queryKeys';
import { getJapanDate } from '../../utils/japanTime';
import { getTicketStatus, groupReservations } from '../../utils/tickets';
import {
  AppButton,
  Footer,
  Screen,
  ScrollContent,
  StatusView,
} from '../common';
import RecoveredTickets from './RecoveredTickets';

/** Replaces the navigator after a render error, and still leads to the ticket. */
export default function RecoveryView({ onRetry }) {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const isOnline = useIsOnline();
  const [showsTickets, setShowsTickets] = useState(false);
  const reservations =
    queryClient.getQueryData(queryKeys.reservations)?.reservations ?? [];
  const tickets = groupReservations(
    reservations,
    getJapanDate(),
  ).upcoming.filter(ticket => getTicketStatus(ticket) !== 'cancelled');

  function retry() {
    // Cached data can be the cause. Offline it stays, since nothing could replace it.
    if (isOnline) {
      queryClient.removeQueries({
        predicate: ({ queryKey }) => queryKey[0] !== queryKeys.reservations[0],
      });
    }
    onRetry();
  }

  if (showsTickets) {
    return (
      <RecoveredTickets
        tickets={tickets}
        onClose={() => setShowsTickets(false)}
      />
    );
  }
  return (
    <Screen>
      <ScrollContent>
        <StatusView
          icon="construct-outline"
          title={t('recovery.title')}
          body={t('recovery.body')}
        />
      </ScrollContent>
      <Footer>
        {tickets.length > 0 && (
          <AppButton
            variant="accent"
            icon="qr-code"
            label={t('ticket.title')}
            onPress={() => setShowsTickets(true)}
          />
        )}
        <AppButton label={t('common.retry')} onPress={retry} />
      </Footer>
    </Screen>
  );
}

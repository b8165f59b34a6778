import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import apiRules from '../../constants/apiRules.json';
import { isIssuingTickets } from '../../utils/fairs';
import { isCancellable } from '../../utils/tickets';
import { AppText, Footer } from '../common';
import { ReserveButton } from '../Fairs';
import { TicketButton } from '../Ticket';
import CancelReservationButton from './CancelReservationButton';

export default function FairFooter({ fair, ticket }) {
  const { t } = useTranslation();

  if (ticket) {
    return (
      <Footer>
        <TicketButton fairId={fair.id} />
        {isCancellable(ticket) && <CancelReservationButton ticket={ticket} />}
      </Footer>
    );
  }
  if (!isIssuingTickets(fair)) return null;
  if (fair.status === 'open') {
    return (
      <Footer>
        <AppText variant="secondary" color="textMuted" className="text-center">
          {t('fairs.walkInNote')}
        </AppText>
        <ReserveButton fair={fair} />
      </Footer>
    );
  }
  return (
    <Footer>
      <View className="flex-row items-start gap-5">
        <View accessible className="min-h-button max-w-[45%] justify-center">
          <AppText variant="bodyStrong">
            {t('common.pointsAdded', { points: apiRules.points.visit })}
          </AppText>
          <AppText variant="secondary" color="textMuted">
            {t('fairDetail.onCheckIn')}
          </AppText>
        </View>
        <ReserveButton fair={fair} className="flex-1" />
      </View>
    </Footer>
  );
}

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatSchedule } from '../../utils/fairs';
import { formatTicketNumber, joinDetails } from '../../utils/formatting';
import { getTicketStatus } from '../../utils/tickets';
import { AppText, Badge, QrCode, SeriesBadge } from '../common';
import CancelledStub from './CancelledStub';
import Perforation from './Perforation';
import TicketSteps from './TicketSteps';

/** For a `primary` background. It needs no navigation or query context. */
export default function TicketCard({ reservation, holderName }) {
  const { t } = useTranslation();
  const { fair, ticketToken, ticketNumber, walkIn } = reservation;
  const status = getTicketStatus(reservation);

  return (
    <View className="overflow-hidden rounded-sheet bg-surface">
      <View className="gap-1 px-5 pb-1 pt-5">
        <View className="flex-row flex-wrap gap-1.5">
          <SeriesBadge series={fair.series} />
          {walkIn && <Badge label={t('ticket.walkIn')} />}
        </View>
        <AppText role="heading" variant="cardTitle" numberOfLines={2}>
          {fair.title}
        </AppText>
        <AppText color="textMuted" numberOfLines={2}>
          {joinDetails(formatSchedule(fair), fair.venueName)}
        </AppText>
      </View>
      <Perforation />
      {status === 'cancelled' ? (
        <CancelledStub fair={fair} />
      ) : (
        <>
          <QrCode value={ticketToken} label={t('ticket.qrLabel')} />
          <View className="gap-3 px-5 pb-5">
            <View>
              {Boolean(holderName) && (
                <AppText variant="rowTitle" className="text-center">
                  {holderName}
                </AppText>
              )}
              <AppText
                variant="secondary"
                color="textMuted"
                className="text-center"
              >
                {t('ticket.number', {
                  number: formatTicketNumber(ticketNumber),
                })}
              </AppText>
            </View>
            <TicketSteps status={status} />
          </View>
        </>
      )}
    </View>
  );
}

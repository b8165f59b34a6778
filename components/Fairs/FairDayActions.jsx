import { View } from 'react-native';
import { isIssuingTickets } from '../../utils/fairs';
import { ScanBoothButton, TicketButton } from '../Ticket';
import ReserveButton from './ReserveButton';

/** The buttons share a row, and stack when their labels do not fit. */
export default function FairDayActions({ fair, ticket, hasScanner }) {
  const isInside = ticket?.status === 'checked_in';
  if (!ticket && !isIssuingTickets(fair)) return null;

  const scanButton = hasScanner && ticket?.status !== 'exited' && (
    <ScanBoothButton
      variant={isInside ? 'accent' : 'raised'}
      className="grow"
    />
  );
  return (
    <View className="flex-row flex-wrap items-start gap-2">
      {isInside && scanButton}
      {ticket ? (
        <TicketButton
          fairId={fair.id}
          variant={ticket.status === 'reserved' ? 'accent' : 'raised'}
          className="grow"
        />
      ) : (
        <ReserveButton dark fair={fair} variant="accent" className="w-full" />
      )}
      {!isInside && scanButton}
    </View>
  );
}

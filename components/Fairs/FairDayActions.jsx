import { View } from 'react-native';
import { isIssuingTickets } from '../../utils/fairs';
import { ScanBoothButton, TicketButton } from '../Ticket';
import ReserveButton from './ReserveButton';

// The buttons share a row, and stack when their labels do not fit.
const BUTTON_CLASS_NAME = 'grow';

export default function FairDayActions({ fair, ticket, hasScanner }) {
  const isInside = ticket?.status === 'checked_in';
  if (!ticket && !isIssuingTickets(fair)) return null;

  const scanButton = hasScanner && ticket?.status !== 'exited' && (
    <ScanBoothButton
      variant={isInside ? 'accent' : 'raised'}
      className={BUTTON_CLASS_NAME}
    />
  );
  return (
    <View className="flex-row flex-wrap items-start gap-2">
      {isInside && scanButton}
      {ticket ? (
        <TicketButton
          fairId={fair.id}
          variant={ticket.status === 'reserved' ? 'accent' : 'raised'}
          className={BUTTON_CLASS_NAME}
        />
      ) : (
        <ReserveButton
          dark
          fair={fair}
          variant="accent"
          className={`max-w-full ${BUTTON_CLASS_NAME}`}
        />
      )}
      {!isInside && scanButton}
    </View>
  );
}

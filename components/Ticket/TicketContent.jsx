import { View } from 'react-native';
import { useAccountQuery } from '../../hooks/account';
import { useFullBrightness, useSleepPrevention } from '../../hooks/display';
import useTicketFeedback from '../../hooks/useTicketFeedback';
import useToday from '../../hooks/useToday';
import { formatFullName } from '../../utils/formatting';
import { getTicketStatus } from '../../utils/tickets';
import { Appear, ScrollContent } from '../common';
import ExitSummary from './ExitSummary';
import ScanBoothButton from './ScanBoothButton';
import TicketCard from './TicketCard';
import TicketHint from './TicketHint';

export default function TicketContent({ reservation }) {
  const profile = useAccountQuery().data?.profile;
  const today = useToday();
  const status = getTicketStatus(reservation);
  const canScanBooth =
    status === 'checked_in' && reservation.fair.date === today;
  useFullBrightness();
  useSleepPrevention();
  useTicketFeedback(status);

  return (
    <>
      <ScrollContent>
        {status === 'exited' && (
          <Appear distance={8}>
            <ExitSummary ticket={reservation} />
          </Appear>
        )}
        <TicketCard
          reservation={reservation}
          holderName={profile && formatFullName(profile)}
        />
        {['reserved', 'checked_in'].includes(status) && (
          <TicketHint ticket={reservation} />
        )}
      </ScrollContent>
      {canScanBooth && (
        <Appear>
          <View className="px-4 py-3">
            <ScanBoothButton variant="accent" />
          </View>
        </Appear>
      )}
    </>
  );
}

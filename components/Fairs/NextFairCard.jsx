import { View } from 'react-native';
import { Icon, Touchable } from '../common';
import FairStatusBadge from './FairStatusBadge';
import FairSummaryCard from './FairSummaryCard';

export default function NextFairCard({ fair, ticketStatus, onPress }) {
  return (
    <Touchable onPress={onPress}>
      <FairSummaryCard fair={fair}>
        <View className="mt-1 flex-row items-center justify-between border-t border-primaryRaised pt-4">
          <FairStatusBadge fair={fair} ticketStatus={ticketStatus} />
          <Icon name="chevron-forward" color="textMutedInverse" />
        </View>
      </FairSummaryCard>
    </Touchable>
  );
}

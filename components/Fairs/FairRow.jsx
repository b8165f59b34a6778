import { View } from 'react-native';
import { formatHours, joinDetails } from '../../utils/formatting';
import { AppText, Card, Icon, SeriesBadge } from '../common';
import DateTile from './DateTile';
import FairStatusBadge from './FairStatusBadge';

/** `detail` follows the venue, and defaults to the hours. */
export default function FairRow({ fair, ticketStatus, detail, onPress }) {
  return (
    <Card onPress={onPress} className="flex-row items-center gap-3">
      <DateTile date={fair.date} />
      <View className="flex-1 gap-1">
        <View className="flex-row flex-wrap gap-1.5">
          <SeriesBadge series={fair.series} />
          <FairStatusBadge fair={fair} ticketStatus={ticketStatus} />
        </View>
        <AppText variant="rowTitle">{fair.title}</AppText>
        <AppText variant="secondary" color="textMuted">
          {joinDetails(fair.venueName, detail ?? formatHours(fair))}
        </AppText>
      </View>
      <Icon name="chevron-forward" size={18} color="textMuted" />
    </Card>
  );
}

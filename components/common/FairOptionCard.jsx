import { View } from 'react-native';
import { formatHours, joinDetails } from '../../utils/formatting';
import AppText from './AppText';
import Card from './Card';
import Icon from './Icon';
import SeriesBadge from './SeriesBadge';

/** One of today's fairs, for staff to choose. `children` go below the title. */
export default function FairOptionCard({
  fair,
  title = fair.title,
  onChoose,
  children,
}) {
  return (
    <Card
      className="flex-row items-center gap-3"
      onPress={() => onChoose(fair.id)}
    >
      <View className="flex-1 items-start gap-1">
        <SeriesBadge series={fair.series} />
        <AppText variant="rowTitle">{title}</AppText>
        {children}
        <AppText variant="secondary" color="textMuted">
          {joinDetails(fair.venueName, formatHours(fair))}
        </AppText>
      </View>
      <Icon name="chevron-forward" size={18} color="textMuted" />
    </Card>
  );
}

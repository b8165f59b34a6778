import { View } from 'react-native';
import { formatSignedNumber } from '../../utils/formatting';
import { AppText, Icon, ListRow } from '../common';
import TONES from '../common/tones';

const STYLE_BY_REASON = {
  reserved_visit: { icon: 'ticket', tone: 'success' },
  interview: { icon: 'chatbubbles', tone: 'info' },
  redeemed: { icon: 'gift', tone: 'accent' },
};

export default function PointRow({ reason, points, title, subtitle }) {
  const { icon, tone } = STYLE_BY_REASON[reason];
  const { className, color } = TONES[tone];
  return (
    <ListRow
      accessible
      title={title}
      subtitle={subtitle}
      leading={
        <View
          className={`h-10 w-10 items-center justify-center rounded-full ${className}`}
        >
          <Icon name={icon} color={color} />
        </View>
      }
      trailing={
        <AppText
          variant="rowTitle"
          color={points > 0 ? 'success' : 'textMuted'}
        >
          {formatSignedNumber(points)}
        </AppText>
      }
    />
  );
}

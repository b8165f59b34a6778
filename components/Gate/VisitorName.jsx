import { View } from 'react-native';
import { formatTicketLabel, formatVisitorName } from '../../utils/gateTexts';
import { AppText } from '../common';

/** The name with its reading, and `trailing` beside them while it fits. */
export default function VisitorName({ visitor, inverse, trailing }) {
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
      <View className="shrink">
        <AppText variant="cardTitle" color={inverse ? 'surface' : 'primary'}>
          {formatVisitorName(visitor)}
        </AppText>
        <AppText color={inverse ? 'surface' : 'textMuted'}>
          {visitor.kana ?? formatTicketLabel(visitor)}
        </AppText>
      </View>
      {trailing}
    </View>
  );
}

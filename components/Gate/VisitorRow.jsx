import { View } from 'react-native';
import { formatVisitorName } from '../../utils/gateTexts';
import { AppText, Avatar, Touchable } from '../common';

/** A visitor in a grouped list, with `badges` beside the name while they fit. */
export default function VisitorRow({ visitor, detail, badges, onPress }) {
  const name = formatVisitorName(visitor);
  return (
    <Touchable className="flex-row items-center gap-3 py-3" onPress={onPress}>
      <Avatar round id={visitor.reservationId} name={name} size={44} />
      <View className="flex-1 gap-0.5">
        <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <AppText variant="rowTitle" className="shrink grow">
            {name}
          </AppText>
          {badges}
        </View>
        <AppText variant="secondary" color="textMuted">
          {detail}
        </AppText>
      </View>
    </Touchable>
  );
}

import { View } from 'react-native';
import { formatTiming } from '../../utils/fairs';
import { AppText } from '../common';

/** The top of a fair's HeaderCard, clear of its ring. `children` are badges. */
export default function FairHeading({ fair, maxTitleLines, children }) {
  const timing = formatTiming(fair);
  return (
    <View className="gap-2 pr-14">
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1 pr-7">
        {children}
        {timing && (
          <AppText variant="secondary" color="textMutedInverse">
            {timing}
          </AppText>
        )}
      </View>
      <AppText
        role="heading"
        variant="cardTitle"
        color="surface"
        numberOfLines={maxTitleLines}
      >
        {fair.title}
      </AppText>
    </View>
  );
}

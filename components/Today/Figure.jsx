import { View } from 'react-native';
import { formatNumber } from '../../utils/formatting';
import { AppText } from '../common';

/** A number above its label, read as one item. */
export default function Figure({ label, value, dark }) {
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${formatNumber(value)}`}
      className="flex-1"
    >
      <AppText
        variant="cardTitle"
        color={dark ? 'surface' : 'primary'}
        maxFontSizeMultiplier={1.3}
      >
        {formatNumber(value)}
      </AppText>
      <AppText
        variant="secondary"
        color={dark ? 'textMutedInverse' : 'textMuted'}
      >
        {label}
      </AppText>
    </View>
  );
}

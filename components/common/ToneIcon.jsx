import { View } from 'react-native';
import Icon from './Icon';
import TONES from './tones';

/** An icon on a tinted circle, which leads a list row. */
export default function ToneIcon({ icon, tone }) {
  const { className, color } = TONES[tone];
  return (
    <View
      className={`h-10 w-10 items-center justify-center rounded-full ${className}`}
    >
      <Icon name={icon} color={color} />
    </View>
  );
}

import { View } from 'react-native';
import AppText from './AppText';
import Icon from './Icon';
import TONES from './tones';

/** A tinted sentence with an icon. */
export default function Callout({ text, icon, tone = 'neutral', role }) {
  const { className, color } = TONES[tone];
  return (
    <View
      role={role}
      className={`flex-row items-center gap-2 rounded-input p-3 ${className}`}
    >
      <Icon name={icon} color={color} />
      <AppText variant="secondaryStrong" color={color} className="flex-1">
        {text}
      </AppText>
    </View>
  );
}

import { View } from 'react-native';
import AppText from './AppText';
import Icon from './Icon';
import TONES from './tones';

export default function Badge({ label, tone = 'neutral', icon }) {
  const { className, color } = TONES[tone];
  return (
    <View
      className={`max-w-full flex-row items-center gap-1 rounded-badge px-2 py-1 ${className}`}
    >
      {icon && <Icon name={icon} size={14} color={color} />}
      <AppText variant="badge" color={color} className="shrink">
        {label}
      </AppText>
    </View>
  );
}

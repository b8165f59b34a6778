import { View } from 'react-native';
import { AppText } from '../common';

const VARIANTS = {
  peer: {
    className: 'self-start rounded-bl-md rounded-br-[18px] bg-surface',
    color: 'primary',
  },
  own: {
    className: 'self-end rounded-bl-[18px] rounded-br-md bg-primary',
    color: 'surface',
  },
  queued: {
    className: 'self-end rounded-bl-[18px] rounded-br-md bg-textMuted',
    color: 'surface',
  },
};

export default function Bubble({ text, variant }) {
  const { className, color } = VARIANTS[variant];
  return (
    <View className={`max-w-[82%] rounded-t-[18px] px-3.5 py-2.5 ${className}`}>
      <AppText selectable color={color}>
        {text}
      </AppText>
    </View>
  );
}

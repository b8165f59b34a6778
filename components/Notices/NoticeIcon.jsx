import { View } from 'react-native';
import { Icon } from '../common';
import TONES from '../common/tones';

const MESSAGE_STYLE = { icon: 'chatbubbles', tone: 'info' };

const STYLE_BY_KIND = {
  reminder: { icon: 'ticket', tone: 'success' },
  exhibitors_published: { icon: 'business', tone: 'accent' },
  fair_date_changed: { icon: 'calendar', tone: 'warning' },
  fair_cancelled: { icon: 'close-circle', tone: 'error' },
};

export default function NoticeIcon({ kind }) {
  const { icon, tone } = STYLE_BY_KIND[kind] ?? MESSAGE_STYLE;
  const { className, color } = TONES[tone];
  return (
    <View
      className={`h-10 w-10 items-center justify-center rounded-full ${className}`}
    >
      <Icon name={icon} color={color} />
    </View>
  );
}

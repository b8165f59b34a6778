import { View } from 'react-native';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/** A row of a RowGroup. With `onPress`, `trailing` defaults to a chevron. */
export default function ListRow({
  title,
  subtitle,
  icon,
  leading,
  trailing,
  color = 'primary',
  ...pressableProps
}) {
  const Container = pressableProps.onPress ? Touchable : View;
  const chevron = pressableProps.onPress && (
    <Icon name="chevron-forward" size={18} color="textMuted" />
  );
  return (
    <Container
      className="min-h-button flex-row items-center gap-3 py-3"
      {...pressableProps}
    >
      {icon ? <Icon name={icon} size={22} color={color} /> : leading}
      <View className="flex-1">
        <AppText variant="bodyStrong" color={color}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="secondary" color="textMuted">
            {subtitle}
          </AppText>
        )}
      </View>
      {trailing ?? chevron}
    </Container>
  );
}

import { View } from 'react-native';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

/** `role` is `checkbox` or `radio`, or `button` for a chip that opens a sheet. */
export default function FilterChip({
  label,
  selected,
  role = 'checkbox',
  ...pressableProps
}) {
  const color = selected ? 'surface' : 'primary';
  const opensSheet = role === 'button';
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={opensSheet ? undefined : selected}
      className="min-h-touchTarget min-w-touchTarget justify-center"
      {...pressableProps}
    >
      <View
        className={`min-h-9 flex-row items-center gap-1 rounded-full border px-3.5 ${selected ? 'border-primary bg-primary' : 'border-divider bg-surface'}`}
      >
        {selected && role === 'checkbox' && (
          <Icon name="checkmark" size={16} color={color} />
        )}
        <AppText variant="secondaryStrong" color={color}>
          {label}
        </AppText>
        {opensSheet && <Icon name="chevron-down" size={14} color={color} />}
      </View>
    </Touchable>
  );
}

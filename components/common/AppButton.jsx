import { ActivityIndicator } from 'react-native-paper';
import { palette } from '../../constants/theme';
import AppText from './AppText';
import Icon from './Icon';
import Touchable from './Touchable';

const VARIANTS = {
  primary: { className: 'min-h-button bg-primary', color: 'surface' },
  accent: { className: 'min-h-button bg-accent', color: 'primary' },
  raised: { className: 'min-h-button bg-primaryRaised', color: 'surface' },
  danger: { className: 'min-h-button bg-error', color: 'surface' },
  outline: {
    className: 'min-h-button border border-outline bg-surface',
    color: 'primary',
  },
  text: { className: 'min-h-touchTarget', color: 'primary' },
  link: { className: 'min-h-touchTarget', color: 'accentText' },
  dangerText: { className: 'min-h-touchTarget', color: 'error' },
};

/** Unlike Paper's Button, its label wraps at large text sizes. */
export default function AppButton({
  label,
  variant = 'primary',
  icon,
  loading = false,
  disabled = false,
  className = '',
  onPress,
  ...pressableProps
}) {
  const { className: variantClassName, color } = VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={loading}
      disabled={disabled || loading}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center gap-2 rounded-button px-3 py-2 ${variantClassName} ${disabled ? 'opacity-40' : 'opacity-100'} ${className}`}
      {...pressableProps}
    >
      {loading && (
        <ActivityIndicator aria-hidden size={18} color={palette[color]} />
      )}
      {icon && !loading && <Icon name={icon} color={color} />}
      <AppText
        variant={variant === 'link' ? 'bodyStrong' : 'rowTitle'}
        color={color}
        className="shrink text-center"
      >
        {label}
      </AppText>
    </Touchable>
  );
}

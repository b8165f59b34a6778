import Icon from './Icon';
import Touchable from './Touchable';

export default function IconButton({
  icon,
  label,
  color,
  size = 24,
  children,
  ...pressableProps
}) {
  return (
    <Touchable
      aria-label={label}
      className="h-touchTarget w-touchTarget items-center justify-center"
      {...pressableProps}
    >
      <Icon name={icon} size={size} color={color} />
      {children}
    </Touchable>
  );
}

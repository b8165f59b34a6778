import { Pressable } from 'react-native';

/** A pressable area that dims while pressed. */
export default function Touchable({
  role = 'button',
  className = '',
  ...pressableProps
}) {
  return (
    <Pressable
      role={role}
      className={`active:opacity-70 ${className}`}
      {...pressableProps}
    />
  );
}

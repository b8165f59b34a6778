import Ionicons from '@expo/vector-icons/Ionicons';
import { palette } from '../../constants/theme';

/** Decorative: the control or text beside it carries the meaning. */
export default function Icon({ name, size = 20, color = 'primary' }) {
  return (
    <Ionicons aria-hidden name={name} size={size} color={palette[color]} />
  );
}

export function renderPaperIcon({ name, size, color }) {
  return <Ionicons aria-hidden name={name} size={size} color={color} />;
}

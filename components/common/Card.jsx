import { View } from 'react-native';
import Touchable from './Touchable';

/** A white card, which is a button when it has `onPress`. */
export default function Card({ className = '', ...viewProps }) {
  const Container = viewProps.onPress ? Touchable : View;
  return (
    <Container
      className={`rounded-card bg-surface p-4 ${className}`}
      {...viewProps}
    />
  );
}

import { Children } from 'react';
import { useWindowDimensions, View } from 'react-native';

const MIN_TWO_COLUMN_WIDTH = 360;

/** Two fields side by side, or stacked on a narrow display or with large text. */
export default function FieldPair({ children }) {
  const { width, fontScale } = useWindowDimensions();
  const hasColumns = width / fontScale >= MIN_TWO_COLUMN_WIDTH;
  return (
    <View className={`gap-3 ${hasColumns ? 'flex-row' : 'flex-col'}`}>
      {Children.map(children, field => (
        <View className={hasColumns ? 'flex-1' : 'flex-none'}>{field}</View>
      ))}
    </View>
  );
}

import { View } from 'react-native';

/** Wraps a ScrollList row, so that the rows together look like one RowGroup. */
export default function GroupedRow({ index, rowCount, children }) {
  const top = index === 0 ? 'rounded-t-card' : '';
  const bottom = index === rowCount - 1 ? 'rounded-b-card' : '';
  return (
    <View className={`bg-surface px-4 ${top} ${bottom}`}>
      {index > 0 && <View className="h-px bg-divider" />}
      {children}
    </View>
  );
}

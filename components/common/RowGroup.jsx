import { Children, Fragment } from 'react';
import { View } from 'react-native';

/** A white card with a line between its rows. */
export default function RowGroup({ children }) {
  return (
    <View className="rounded-card bg-surface px-4">
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <View className="h-px bg-divider" />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

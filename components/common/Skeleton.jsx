import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

function Line({ className }) {
  return <View className={`h-3.5 rounded-full ${className}`} />;
}

/** The shape of a screen: a header card `headerHeight` high, then rows. */
export default function Skeleton({ headerHeight = 0, rowCount = 5 }) {
  const { t } = useTranslation();
  const rowKeys = [...Array(rowCount).keys()];
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      className="flex-1 gap-3 overflow-hidden px-4 pt-1"
    >
      {headerHeight > 0 && (
        <View
          className="gap-4 rounded-sheet bg-divider p-5"
          style={{ height: headerHeight }}
        >
          <Line className="w-1/4 bg-background" />
          <Line className="w-2/3 bg-background" />
        </View>
      )}
      {rowKeys.map(rowKey => (
        <View
          key={rowKey}
          className="flex-row items-center gap-3 rounded-card bg-surface p-4"
        >
          <View className="h-12 w-12 rounded-input bg-neutralContainer" />
          <View className="flex-1 gap-2.5 py-2">
            <Line className="w-2/3 bg-divider" />
            <Line className="w-5/12 bg-neutralContainer" />
          </View>
        </View>
      ))}
    </View>
  );
}

import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { spacing } from '../../constants/theme';
import usePullToRefresh from '../../hooks/usePullToRefresh';
import ScrollContent from './ScrollContent';

const contentStyle = { padding: spacing.screen, paddingTop: 4 };
// By default FlashList holds its position, which hides rows added at the top.
const positionOptions = { disabled: true };

function CardGap() {
  return <View className="h-3" />;
}

/**
 * A virtualized ScrollContent. Rows are separate cards, or GroupedRows when
 * `grouped`. `empty` shows below `header` when there are no rows.
 */
export default function ScrollList({
  data,
  header,
  empty,
  grouped,
  ...listProps
}) {
  const refreshProps = usePullToRefresh();
  const { language } = useTranslation().i18n;

  if (data.length === 0) {
    return (
      <ScrollContent>
        {header}
        {empty}
      </ScrollContent>
    );
  }
  return (
    <FlashList
      data={data}
      extraData={language}
      tabIndex={0}
      keyExtractor={item => item.id}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={contentStyle}
      maintainVisibleContentPosition={positionOptions}
      ListHeaderComponent={
        header && <View className="gap-3 pb-3">{header}</View>
      }
      ItemSeparatorComponent={grouped ? undefined : CardGap}
      {...refreshProps}
      {...listProps}
    />
  );
}

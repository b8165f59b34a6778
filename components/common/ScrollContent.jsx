import { RefreshControl, ScrollView } from 'react-native';
import usePullToRefresh from '../../hooks/usePullToRefresh';

/** A screen's scrolling body, with pull-to-refresh. */
export default function ScrollContent({ children }) {
  const refreshProps = usePullToRefresh();
  return (
    <ScrollView
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="grow gap-3 px-4 pb-4 pt-1"
      refreshControl={<RefreshControl {...refreshProps} />}
    >
      {children}
    </ScrollView>
  );
}

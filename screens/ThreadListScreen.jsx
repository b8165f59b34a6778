import { useTranslation } from 'react-i18next';
import {
  GroupedRow,
  QueryView,
  Screen,
  ScrollList,
  StatusView,
  TabHeader,
} from '../components/common';
import { ThreadRow } from '../components/Threads';
import { useThreadsQuery } from '../hooks/threads';
import routes from '../navigation/routes';

export default function ThreadListScreen({ navigation }) {
  const { t } = useTranslation();
  const threadsQuery = useThreadsQuery();

  const emptyView = (
    <StatusView
      icon="chatbubbles-outline"
      title={t('threads.emptyTitle')}
      body={t('threads.emptyBody')}
      action={{
        label: t('threads.browseCompanies'),
        onPress: () => navigation.navigate(routes.companyList),
      }}
    />
  );

  return (
    <Screen header={<TabHeader title={t('tabs.messages')} />}>
      <QueryView query={threadsQuery}>
        {({ threads }) => (
          <ScrollList
            grouped
            data={threads}
            empty={emptyView}
            onEndReached={threadsQuery.loadMore}
            renderItem={({ item: thread, index }) => (
              <GroupedRow index={index} rowCount={threads.length}>
                <ThreadRow
                  thread={thread}
                  onPress={() =>
                    navigation.navigate(routes.chat, { threadId: thread.id })
                  }
                />
              </GroupedRow>
            )}
          />
        )}
      </QueryView>
    </Screen>
  );
}

import { useTranslation } from 'react-i18next';
import {
  GroupedRow,
  QueryView,
  Screen,
  ScrollList,
  StackHeader,
  StatusView,
} from '../components/common';
import { NoticeRow } from '../components/Notices';
import { useNoticesQuery } from '../hooks/notices';
import { useThreadsQuery } from '../hooks/threads';
import useNoticeReadTracking from '../hooks/useNoticeReadTracking';
import useOpenNotice from '../hooks/useOpenNotice';

export default function NoticeListScreen() {
  const { t } = useTranslation();
  const noticesQuery = useNoticesQuery();
  const threads = useThreadsQuery().data?.threads ?? [];
  const newIds = useNoticeReadTracking(noticesQuery.data?.notices ?? []);
  const openNotice = useOpenNotice();

  // A notice itself names no company, since it can show on a lock screen.
  const findCompanyName = ({ threadId }) =>
    threads.find(thread => thread.id === threadId)?.company.name;

  const emptyView = (
    <StatusView
      icon="notifications-outline"
      title={t('notices.emptyTitle')}
      body={t('notices.emptyBody')}
    />
  );

  return (
    <Screen header={<StackHeader title={t('notices.title')} />}>
      <QueryView query={noticesQuery}>
        {({ notices }) => (
          <ScrollList
            grouped
            data={notices}
            empty={emptyView}
            onEndReached={noticesQuery.loadMore}
            renderItem={({ item: notice, index }) => (
              <GroupedRow index={index} rowCount={notices.length}>
                <NoticeRow
                  notice={notice}
                  companyName={findCompanyName(notice)}
                  isNew={newIds.includes(notice.id)}
                  onPress={() => openNotice(notice)}
                />
              </GroupedRow>
            )}
          />
        )}
      </QueryView>
    </Screen>
  );
}

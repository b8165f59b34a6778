import { useTranslation } from 'react-i18next';
import {
  GroupedRow,
  QueryView,
  Screen,
  ScrollList,
  SectionTitle,
  Skeleton,
  TabHeader,
} from '../components/common';
import { BalanceCard, EarningGuide, PointRow } from '../components/Points';
import { usePointsQuery } from '../hooks/points';
import { formatShortDate, joinDetails } from '../utils/formatting';
import { formatEntryTitle } from '../utils/points';

export default function PointsScreen() {
  const { t } = useTranslation();
  const query = usePointsQuery();

  const renderEntry = ({ item: entry, index }) => (
    <GroupedRow index={index} rowCount={query.data.entries.length}>
      <PointRow
        reason={entry.reason}
        points={entry.points}
        title={formatEntryTitle(entry)}
        subtitle={joinDetails(
          formatShortDate(entry.createdAt),
          entry.companyName ?? entry.fairTitle,
        )}
      />
    </GroupedRow>
  );

  return (
    <Screen header={<TabHeader title={t('tabs.points')} />}>
      <QueryView query={query} skeleton={<Skeleton headerHeight={244} />}>
        {summary => (
          <ScrollList
            grouped
            data={summary.entries}
            renderItem={renderEntry}
            onEndReached={query.loadMore}
            header={
              <>
                <BalanceCard summary={summary} />
                {summary.entries.length > 0 && (
                  <SectionTitle>{t('points.history')}</SectionTitle>
                )}
              </>
            }
            empty={<EarningGuide />}
          />
        )}
      </QueryView>
    </Screen>
  );
}

import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  useGateSummaryQuery,
  usePendingHandoversQuery,
} from '../../hooks/gate';
import { joinDetails } from '../../utils/formatting';
import { countPendingCards } from '../../utils/gateRules';
import { formatExitTime, formatTicketLabel } from '../../utils/gateTexts';
import {
  Badge,
  GroupedRow,
  QueryView,
  Screen,
  ScrollList,
  SectionTitle,
  Skeleton,
  TabHeader,
} from '../common';
import { FairSwitcher, HandoverSheet, VisitorRow } from '../Gate';
import ArrivalChart from './ArrivalChart';
import AttendanceCards from './AttendanceCards';
import GiftCardFigures from './GiftCardFigures';
import PendingHandoverStatus from './PendingHandoverStatus';

export default function TodayReport({ fair }) {
  const { t } = useTranslation();
  const summaryQuery = useGateSummaryQuery(fair.id);
  const pendingQuery = usePendingHandoversQuery(fair.id);
  const [selectedVisitor, setSelectedVisitor] = useState(null);
  const pendingVisitors = pendingQuery.data?.visitors ?? [];

  const renderFigures = summary => (
    <>
      <AttendanceCards summary={summary} />
      <ArrivalChart arrivals={summary.arrivals} fair={fair} />
      <GiftCardFigures summary={summary} />
      <SectionTitle>{t('today.pendingTitle')}</SectionTitle>
    </>
  );

  const renderVisitor = ({ item: visitor, index }) => (
    <GroupedRow index={index} rowCount={pendingVisitors.length}>
      <VisitorRow
        visitor={visitor}
        detail={joinDetails(
          formatExitTime(visitor),
          formatTicketLabel(visitor),
        )}
        badges={
          <Badge
            tone="accent"
            icon="gift"
            label={t('today.cardCount', { count: countPendingCards(visitor) })}
          />
        }
        onPress={() => setSelectedVisitor(visitor)}
      />
    </GroupedRow>
  );

  return (
    <Screen header={<TabHeader title={t('tabs.today')} />}>
      <View className="-mt-2 px-4">
        <FairSwitcher color="textMuted" />
      </View>
      <QueryView
        query={summaryQuery}
        skeleton={<Skeleton headerHeight={200} rowCount={4} />}
      >
        {summary => (
          <ScrollList
            grouped
            data={pendingVisitors}
            keyExtractor={visitor => visitor.reservationId}
            header={renderFigures(summary)}
            empty={<PendingHandoverStatus query={pendingQuery} />}
            renderItem={renderVisitor}
            onEndReached={pendingQuery.loadMore}
          />
        )}
      </QueryView>
      {selectedVisitor && (
        <HandoverSheet
          visitor={selectedVisitor}
          onClose={() => setSelectedVisitor(null)}
        />
      )}
    </Screen>
  );
}

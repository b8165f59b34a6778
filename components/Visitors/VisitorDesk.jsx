import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useVisitorsQuery } from '../../hooks/gate';
import useDebouncedValue from '../../hooks/useDebouncedValue';
import useGateDesk from '../../hooks/useGateDesk';
import {
  NoMatches,
  QueryView,
  Screen,
  SearchField,
  StatusView,
  TabHeader,
} from '../common';
import { FairSwitcher, ScanResults } from '../Gate';
import VisitorList from './VisitorList';
import VisitorSheet from './VisitorSheet';

/** Finds a visitor who cannot show a ticket, and scans for them by hand. */
export default function VisitorDesk({ fair }) {
  const { t } = useTranslation();
  const [typedText, setTypedText] = useState('');
  const [selectedVisitor, setSelectedVisitor] = useState(null);
  const searchText = useDebouncedValue(typedText.trim());
  const query = useVisitorsQuery(fair.id, searchText);
  const desk = useGateDesk(fair.id);

  function changeSearch(text) {
    desk.dismissResolvedAttempts();
    setTypedText(text);
  }

  function runAction(action) {
    const visitor = selectedVisitor;
    const { reservationId } = visitor;
    setSelectedVisitor(null);
    if (action === 'handover') desk.openHandover({ visitor });
    else desk.submitScan({ mode: action, reservationId }, visitor);
  }

  const empty = searchText ? (
    <NoMatches onClear={() => setTypedText('')} />
  ) : (
    <StatusView
      icon="people-outline"
      title={t('visitors.emptyTitle')}
      body={t('visitors.emptyBody')}
    />
  );

  return (
    <Screen header={<TabHeader title={t('tabs.visitors')} />}>
      <SearchField
        placeholder={t('visitors.searchPlaceholder')}
        value={typedText}
        onChangeText={changeSearch}
      />
      <View className="px-5">
        <FairSwitcher color="textMuted" />
      </View>
      <View className="flex-1">
        <QueryView query={query}>
          {({ visitors }) => (
            <VisitorList
              visitors={visitors}
              empty={empty}
              onSelect={setSelectedVisitor}
              onEndReached={query.loadMore}
            />
          )}
        </QueryView>
      </View>
      <ScanResults desk={desk} />
      {selectedVisitor && (
        <VisitorSheet
          visitor={selectedVisitor}
          onConfirm={runAction}
          onDismiss={() => setSelectedVisitor(null)}
        />
      )}
    </Screen>
  );
}

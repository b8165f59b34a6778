import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Callout,
  GroupedRow,
  QueryView,
  Screen,
  ScrollList,
  StackHeader,
  StatusView,
} from '../components/common';
import { UndoScanSheet } from '../components/Gate';
import { RecentScanRow } from '../components/RecentScans';
import { useDeviceScansQuery } from '../hooks/gate';

export default function RecentScansScreen() {
  const { t } = useTranslation();
  const query = useDeviceScansQuery();
  const [recordToUndo, setRecordToUndo] = useState(null);

  return (
    <Screen header={<StackHeader title={t('recentScans.title')} />}>
      <QueryView query={query}>
        {({ scans }) => (
          <ScrollList
            grouped
            data={scans}
            keyExtractor={record => record.scanId}
            header={
              scans.length > 0 && (
                <Callout
                  icon="arrow-undo-outline"
                  text={t('recentScans.undoRule')}
                />
              )
            }
            empty={
              <StatusView
                icon="time-outline"
                title={t('recentScans.emptyTitle')}
                body={t('recentScans.emptyBody')}
              />
            }
            renderItem={({ item: record, index }) => (
              <GroupedRow index={index} rowCount={scans.length}>
                <RecentScanRow
                  record={record}
                  onUndo={() => setRecordToUndo(record)}
                />
              </GroupedRow>
            )}
            onEndReached={query.loadMore}
          />
        )}
      </QueryView>
      {recordToUndo && (
        <UndoScanSheet
          scanId={recordToUndo.scanId}
          mode={recordToUndo.mode}
          visitor={recordToUndo.visitor}
          onDismiss={() => setRecordToUndo(null)}
        />
      )}
    </Screen>
  );
}

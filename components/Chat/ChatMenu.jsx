import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import routes from '../../navigation/routes';
import { IconButton, ListRow, Sheet } from '../common';
import BlockSheet from './BlockSheet';
import ReportSheet from './ReportSheet';

const EMPTY_REPORT = { reason: null, comment: '' };

/** The header's button, with the sheets that it leads to. */
export default function ChatMenu({ thread, side, title }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [sheetName, setSheetName] = useState(null);
  const [report, setReport] = useState(EMPTY_REPORT);
  const isSeeker = side === 'seeker';
  const blockAction = thread.blocked ? 'unblock' : 'block';
  const closeSheet = () => setSheetName(null);

  function openPeerDetail() {
    closeSheet();
    if (isSeeker) {
      navigation.navigate(routes.companyDetail, {
        companyId: thread.company.id,
      });
    } else {
      navigation.navigate(routes.candidateDetail, { threadId: thread.id });
    }
  }

  function handleReportSent() {
    closeSheet();
    setReport(EMPTY_REPORT);
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('chat.menu')}
        aria-expanded={sheetName === 'menu'}
        onPress={() => setSheetName('menu')}
      />
      {sheetName === 'menu' && (
        <Sheet title={title} onDismiss={closeSheet}>
          <View>
            <ListRow
              icon={isSeeker ? 'business-outline' : 'person-outline'}
              title={t(`chat.viewPeer.${side}`)}
              onPress={openPeerDetail}
            />
            <ListRow
              icon="flag-outline"
              title={t('chat.report.title')}
              onPress={() => setSheetName('report')}
            />
            {isSeeker && (
              <ListRow
                icon="ban-outline"
                title={t(`chat.${blockAction}.label`)}
                color={thread.blocked ? 'primary' : 'error'}
                onPress={() => setSheetName(blockAction)}
              />
            )}
          </View>
        </Sheet>
      )}
      {sheetName === 'report' && (
        <ReportSheet
          threadId={thread.id}
          report={report}
          onChange={changes =>
            setReport(current => ({ ...current, ...changes }))
          }
          onSent={handleReportSent}
          onDismiss={closeSheet}
        />
      )}
      {['block', 'unblock'].includes(sheetName) && (
        <BlockSheet thread={thread} action={sheetName} onDismiss={closeSheet} />
      )}
    </>
  );
}

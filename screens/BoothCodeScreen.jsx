import { useTranslation } from 'react-i18next';
import {
  BoothChoice,
  ExpiredCode,
  LiveBooth,
  NoFairToday,
  ReplaceCodeButton,
} from '../components/BoothCode';
import {
  IconButton,
  QueryView,
  Screen,
  Skeleton,
  TabHeader,
} from '../components/common';
import { useBoothCodesQuery } from '../hooks/boothCodes';
import useStaffFair from '../hooks/useStaffFair';

export default function BoothCodeScreen() {
  const { t } = useTranslation();
  const query = useBoothCodesQuery();
  const boothCodes = query.data?.boothCodes ?? [];
  const { fair, chooseFair, needsChoice } = useStaffFair(
    boothCodes.map(boothCode => boothCode.fair),
  );
  const activeCode = boothCodes.find(({ fairId }) => fairId === fair?.id);

  const actions = activeCode && (
    <>
      {boothCodes.length > 1 && (
        <IconButton
          icon="swap-horizontal"
          label={t('boothCode.switchFair')}
          onPress={() => chooseFair(null)}
        />
      )}
      <ReplaceCodeButton exhibitId={activeCode.exhibitId} />
    </>
  );

  function renderContent({ nextFair }) {
    if (needsChoice) {
      return <BoothChoice boothCodes={boothCodes} onChoose={chooseFair} />;
    }
    if (!activeCode) return <NoFairToday nextFair={nextFair} />;
    return <LiveBooth boothCode={activeCode} />;
  }

  return (
    <Screen header={<TabHeader title={t('tabs.boothCode')} action={actions} />}>
      {query.isExpired && !query.isFetching && !query.error ? (
        <ExpiredCode onRetry={query.refetch} />
      ) : (
        <QueryView
          query={query}
          skeleton={<Skeleton headerHeight={452} rowCount={1} />}
        >
          {renderContent}
        </QueryView>
      )}
    </Screen>
  );
}

import { useTranslation } from 'react-i18next';
import {
  QueryView,
  Screen,
  ScrollContent,
  StatusView,
  TabHeader,
} from '../components/common';
import {
  ExhibitorSkeleton,
  FairExhibitors,
  FairSelector,
} from '../components/Companies';
import useExhibitorFair from '../hooks/useExhibitorFair';

export default function CompanyListScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { fairsQuery, fair, selectableFairs } = useExhibitorFair(
    route.params?.fairId,
  );

  const header = (
    <>
      <TabHeader title={t('tabs.companies')} />
      {fair && (
        <FairSelector
          fair={fair}
          fairs={selectableFairs}
          onChange={fairId => navigation.setParams({ fairId })}
        />
      )}
    </>
  );

  return (
    <Screen header={header}>
      {fair ? (
        // The key resets the filters and the scroll position for another fair.
        <FairExhibitors key={fair.id} fairId={fair.id} />
      ) : (
        <QueryView query={fairsQuery} skeleton={<ExhibitorSkeleton />}>
          {() => (
            <ScrollContent>
              <StatusView
                icon="calendar-outline"
                title={t('fairs.emptyTitle')}
                body={t('companies.noFairsBody')}
              />
            </ScrollContent>
          )}
        </QueryView>
      )}
    </Screen>
  );
}

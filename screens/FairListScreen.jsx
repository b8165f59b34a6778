import { useTranslation } from 'react-i18next';
import { Screen, TabHeader } from '../components/common';
import { FairQueryView, FairSections } from '../components/Fairs';
import { NoticeBell } from '../components/Notices';
import { useFairsQuery } from '../hooks/fairs';

export default function FairListScreen() {
  const { t } = useTranslation();
  const fairsQuery = useFairsQuery();
  return (
    <Screen
      header={<TabHeader title={t('tabs.fairs')} action={<NoticeBell />} />}
    >
      <FairQueryView query={fairsQuery}>
        {(fairs, reservations) => (
          <FairSections fairs={fairs} reservations={reservations} />
        )}
      </FairQueryView>
    </Screen>
  );
}

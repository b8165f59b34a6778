import { useTranslation } from 'react-i18next';
import {
  CandidateResults,
  ExportButton,
  NoCandidates,
} from '../components/CandidateList';
import { QueryView, Screen, TabHeader } from '../components/common';
import { useCandidatesQuery } from '../hooks/candidates';

export default function CandidateListScreen() {
  const { t } = useTranslation();
  const query = useCandidatesQuery();
  const candidateCount = query.data?.length ?? 0;
  const action = candidateCount > 0 && (
    <ExportButton candidateCount={candidateCount} />
  );

  return (
    <Screen header={<TabHeader title={t('tabs.candidates')} action={action} />}>
      <QueryView query={query}>
        {candidates =>
          candidateCount > 0 ? (
            <CandidateResults candidates={candidates} />
          ) : (
            <NoCandidates />
          )
        }
      </QueryView>
    </Screen>
  );
}

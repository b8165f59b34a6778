import { useTranslation } from 'react-i18next';
import {
  CandidateContent,
  RemovedCandidate,
} from '../components/CandidateDetail';
import { QueryView, Screen, Skeleton, StackHeader } from '../components/common';
import { useCandidateQuery } from '../hooks/candidates';

export default function CandidateDetailScreen({ route }) {
  const { t } = useTranslation();
  const { threadId } = route.params;
  const query = useCandidateQuery(threadId);

  return (
    <Screen header={<StackHeader title={t('candidates.detailTitle')} />}>
      {query.error?.code === 'not_found' ? (
        <RemovedCandidate />
      ) : (
        <QueryView
          query={query}
          skeleton={<Skeleton headerHeight={165} rowCount={3} />}
        >
          {candidate => (
            <CandidateContent key={threadId} candidate={candidate} />
          )}
        </QueryView>
      )}
    </Screen>
  );
}

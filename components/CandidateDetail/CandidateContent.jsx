import { useTranslation } from 'react-i18next';
import { RefreshControl } from 'react-native';
import useNoteDraft from '../../hooks/useNoteDraft';
import usePullToRefresh from '../../hooks/usePullToRefresh';
import {
  Callout,
  Card,
  Footer,
  FormContent,
  SectionTitle,
  UnsavedChangesGuard,
} from '../common';
import CandidateAction from './CandidateAction';
import IdentityCard from './IdentityCard';
import NoteField from './NoteField';
import SharedProfile from './SharedProfile';
import StagePicker from './StagePicker';

export default function CandidateContent({ candidate }) {
  const { t } = useTranslation();
  const draft = useNoteDraft(candidate);
  const refreshProps = usePullToRefresh();
  const { thread } = candidate;

  return (
    <>
      <UnsavedChangesGuard hasChanges={draft.hasChanges} />
      <FormContent refreshControl={<RefreshControl {...refreshProps} />}>
        <IdentityCard candidate={candidate} />
        {thread.closed && (
          <Callout
            tone="warning"
            icon="person-remove-outline"
            text={t('candidates.deletedBody')}
          />
        )}
        <SharedProfile candidate={candidate} />
        {!thread.closed && (
          <>
            <SectionTitle>{t('candidates.followUpTitle')}</SectionTitle>
            <Card className="gap-3">
              <Callout icon="lock-closed" text={t('candidates.privacy')} />
              <StagePicker candidate={candidate} />
              <NoteField draft={draft} />
            </Card>
          </>
        )}
      </FormContent>
      {!thread.closed && (
        <Footer>
          <CandidateAction thread={thread} draft={draft} />
        </Footer>
      )}
    </>
  );
}

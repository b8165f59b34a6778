import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useUpdateCandidateMutation } from '../../hooks/candidates';
import useIsOnline from '../../hooks/useIsOnline';
import { STAGES } from '../../utils/candidates';
import { ErrorCallout, FieldFrame, FilterChip } from '../common';

/** Saves a stage as soon as it is chosen. */
export default function StagePicker({ candidate }) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { mutate, variables, isPending, error } = useUpdateCandidateMutation(
    candidate.threadId,
  );
  const selectedStage = isPending ? variables.stage : candidate.stage;
  // A request whose response was lost can still have been applied.
  const hasFailed = Boolean(error) && variables.stage !== candidate.stage;
  const label = t('candidates.stage');

  return (
    <FieldFrame label={label} hint={!isOnline && t('common.offlineReason')}>
      <View
        role="radiogroup"
        aria-label={label}
        className={`flex-row flex-wrap gap-x-1.5 ${isOnline ? 'opacity-100' : 'opacity-40'}`}
      >
        {STAGES.map(stage => (
          <FilterChip
            key={stage}
            role="radio"
            label={t(`candidates.stages.${stage}`)}
            selected={stage === selectedStage}
            disabled={!isOnline}
            onPress={() => mutate({ stage })}
          />
        ))}
      </View>
      {hasFailed && <ErrorCallout error={error} />}
    </FieldFrame>
  );
}

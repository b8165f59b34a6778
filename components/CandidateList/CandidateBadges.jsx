import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getSource } from '../../utils/candidates';
import { Badge } from '../common';

const TONE_BY_SOURCE = { interviewed: 'success', interested: 'accent' };
const TONE_BY_STAGE = {
  follow_up: 'warning',
  selection: 'info',
  declined: 'neutral',
};

export default function CandidateBadges({ candidate }) {
  const { t } = useTranslation();
  const { stage, thread } = candidate;
  const source = getSource(candidate);
  return (
    <View className="flex-row flex-wrap gap-1.5">
      <Badge
        label={t(`candidates.groups.${source}`)}
        tone={TONE_BY_SOURCE[source]}
      />
      {stage !== 'new' && (
        <Badge
          label={t(`candidates.stages.${stage}`)}
          tone={TONE_BY_STAGE[stage]}
        />
      )}
      {thread.closed && <Badge label={t('candidates.deleted')} />}
    </View>
  );
}

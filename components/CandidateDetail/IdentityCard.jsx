import { View } from 'react-native';
import { formatCareer } from '../../utils/candidates';
import { formatFullName } from '../../utils/formatting';
import { CandidateBadges } from '../CandidateList';
import { AppText, HeaderCard } from '../common';

export default function IdentityCard({ candidate }) {
  const { profile } = candidate;
  return (
    <HeaderCard className="gap-3">
      <View className="pr-20">
        <AppText variant="secondary" color="textMutedInverse">
          {profile.kana}
        </AppText>
        <AppText role="heading" variant="cardTitle" color="surface">
          {formatFullName(profile)}
        </AppText>
      </View>
      <AppText color="surface">{formatCareer(profile)}</AppText>
      <CandidateBadges candidate={candidate} />
    </HeaderCard>
  );
}

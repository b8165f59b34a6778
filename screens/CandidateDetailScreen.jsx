import { Screen, TabHeader } from '../components/common';

export default function CandidateDetailScreen() {
  return <Screen header={<TabHeader title="CandidateDetail" />} />;
}

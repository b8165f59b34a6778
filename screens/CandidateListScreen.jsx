import { Screen, TabHeader } from '../components/common';

export default function CandidateListScreen() {
  return <Screen header={<TabHeader title="CandidateList" />} />;
}

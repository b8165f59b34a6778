import { Screen, TabHeader } from '../components/common';

export default function FairDetailScreen() {
  return <Screen header={<TabHeader title="FairDetail" />} />;
}

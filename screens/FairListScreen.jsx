import { Screen, TabHeader } from '../components/common';

export default function FairListScreen() {
  return <Screen header={<TabHeader title="FairList" />} />;
}

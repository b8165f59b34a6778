import { Screen, TabHeader } from '../components/common';

export default function ThreadListScreen() {
  return <Screen header={<TabHeader title="ThreadList" />} />;
}

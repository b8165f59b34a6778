import { Screen, TabHeader } from '../components/common';

export default function RecentScansScreen() {
  return <Screen header={<TabHeader title="RecentScans" />} />;
}

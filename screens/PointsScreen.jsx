import { Screen, TabHeader } from '../components/common';

export default function PointsScreen() {
  return <Screen header={<TabHeader title="Points" />} />;
}

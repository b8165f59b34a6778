import { Screen, TabHeader } from '../components/common';

export default function VisitorListScreen() {
  return <Screen header={<TabHeader title="VisitorList" />} />;
}

import { Screen, TabHeader } from '../components/common';

export default function DataUseScreen() {
  return <Screen header={<TabHeader title="DataUse" />} />;
}

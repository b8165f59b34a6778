import { Screen, TabHeader } from '../components/common';

export default function BoothCodeScreen() {
  return <Screen header={<TabHeader title="BoothCode" />} />;
}

import { Screen, TabHeader } from '../components/common';

export default function ProfileSetupScreen() {
  return <Screen header={<TabHeader title="ProfileSetup" />} />;
}

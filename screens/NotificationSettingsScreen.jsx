import { Screen, TabHeader } from '../components/common';

export default function NotificationSettingsScreen() {
  return <Screen header={<TabHeader title="NotificationSettings" />} />;
}

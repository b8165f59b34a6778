import { Screen, TabHeader } from '../components/common';

export default function TodayScreen() {
  return <Screen header={<TabHeader title="Today" />} />;
}

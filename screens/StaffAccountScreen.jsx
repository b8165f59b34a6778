import { Screen, TabHeader } from '../components/common';

export default function StaffAccountScreen() {
  return <Screen header={<TabHeader title="StaffAccount" />} />;
}

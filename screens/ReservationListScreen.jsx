import { Screen, TabHeader } from '../components/common';

export default function ReservationListScreen() {
  return <Screen header={<TabHeader title="ReservationList" />} />;
}

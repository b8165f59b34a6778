import { Screen, TabHeader } from '../components/common';

export default function ReservationConfirmScreen() {
  return <Screen header={<TabHeader title="ReservationConfirm" />} />;
}

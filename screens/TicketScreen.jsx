import { Screen, TabHeader } from '../components/common';

export default function TicketScreen() {
  return <Screen header={<TabHeader title="Ticket" />} />;
}

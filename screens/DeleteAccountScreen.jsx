import { Screen, TabHeader } from '../components/common';

export default function DeleteAccountScreen() {
  return <Screen header={<TabHeader title="DeleteAccount" />} />;
}

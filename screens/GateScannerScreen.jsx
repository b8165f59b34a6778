import { Screen, TabHeader } from '../components/common';

export default function GateScannerScreen() {
  return <Screen header={<TabHeader title="GateScanner" />} />;
}

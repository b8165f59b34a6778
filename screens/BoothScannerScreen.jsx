import { Screen, TabHeader } from '../components/common';

export default function BoothScannerScreen() {
  return <Screen header={<TabHeader title="BoothScanner" />} />;
}

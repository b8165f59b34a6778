import { Screen, TabHeader } from '../components/common';

export default function CompanyDetailScreen() {
  return <Screen header={<TabHeader title="CompanyDetail" />} />;
}

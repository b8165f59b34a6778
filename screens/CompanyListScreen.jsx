import { Screen, TabHeader } from '../components/common';

export default function CompanyListScreen() {
  return <Screen header={<TabHeader title="CompanyList" />} />;
}

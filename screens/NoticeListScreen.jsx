import { Screen, TabHeader } from '../components/common';

export default function NoticeListScreen() {
  return <Screen header={<TabHeader title="NoticeList" />} />;
}

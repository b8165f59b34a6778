import { Screen, TabHeader } from '../components/common';

export default function MyPageScreen() {
  return <Screen header={<TabHeader title="MyPage" />} />;
}

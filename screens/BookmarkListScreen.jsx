import { Screen, TabHeader } from '../components/common';

export default function BookmarkListScreen() {
  return <Screen header={<TabHeader title="BookmarkList" />} />;
}

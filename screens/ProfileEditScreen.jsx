import { Screen, TabHeader } from '../components/common';

export default function ProfileEditScreen() {
  return <Screen header={<TabHeader title="ProfileEdit" />} />;
}

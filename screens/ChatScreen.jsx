import { Screen, TabHeader } from '../components/common';

export default function ChatScreen() {
  return <Screen header={<TabHeader title="Chat" />} />;
}

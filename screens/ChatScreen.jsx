import { ChatView } from '../components/Chat';

export default function ChatScreen({ route }) {
  const { threadId } = route.params;
  // A tapped notification can replace the thread of the screen that is open.
  return <ChatView key={threadId} threadId={threadId} />;
}

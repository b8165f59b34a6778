import { useTranslation } from 'react-i18next';
import useChat from '../../hooks/useChat';
import { Screen } from '../common';
import CandidateChatHeader from './CandidateChatHeader';
import ChatFooter from './ChatFooter';
import ChatHeader from './ChatHeader';
import ChatHistory from './ChatHistory';
import KeyboardFrame from './KeyboardFrame';

export default function ChatView({ threadId }) {
  const { t } = useTranslation();
  const chat = useChat(threadId);
  const { thread, side } = chat;

  const header =
    side === 'seeker' ? (
      <ChatHeader thread={thread} side={side} peer={thread?.company} />
    ) : (
      <CandidateChatHeader threadId={threadId} thread={thread} />
    );

  return (
    <Screen header={header} offlineText={t('chat.offline')}>
      <KeyboardFrame>
        <ChatHistory threadId={threadId} chat={chat} />
        <ChatFooter threadId={threadId} chat={chat} />
      </KeyboardFrame>
    </Screen>
  );
}

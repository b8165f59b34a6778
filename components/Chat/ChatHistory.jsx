import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { QueryView, StatusView } from '../common';
import ChatSkeleton from './ChatSkeleton';
import MessageList from './MessageList';
import ShareLine from './ShareLine';

/** `chat` is the result of useChat. */
export default function ChatHistory({ threadId, chat }) {
  const { t } = useTranslation();
  const { thread, side, isClosed, messages, rowsQuery } = chat;
  const introductionBody = thread?.blocked ? null : t(`chat.emptyBody.${side}`);
  const emptyStatus = isClosed
    ? {
        icon: 'lock-closed-outline',
        title: t('chat.closedTitle'),
        body: t('chat.closedBody'),
      }
    : {
        icon: 'chatbubbles-outline',
        title: t('chat.emptyTitle'),
        body: introductionBody,
      };

  return (
    <QueryView query={rowsQuery} skeleton={<ChatSkeleton />}>
      {rows =>
        rows.some(row => row.message) ? (
          <MessageList
            threadId={threadId}
            rows={rows}
            messages={messages}
            side={side}
            unreadCount={thread?.unreadCount ?? 0}
          />
        ) : (
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerClassName="grow px-4 pb-3"
          >
            <StatusView {...emptyStatus} />
            {rows.map(row => (
              <ShareLine key={row.key} share={row.share} side={side} />
            ))}
          </ScrollView>
        )
      }
    </QueryView>
  );
}

import { useTranslation } from 'react-i18next';
import { Avatar, StackHeader } from '../common';
import ChatMenu from './ChatMenu';

/** `peer` holds an Avatar's props. It and `thread` are absent until loaded. */
export default function ChatHeader({ thread, side, peer }) {
  const { t } = useTranslation();
  const title = peer?.name ?? t('chat.title');
  return (
    <StackHeader
      title={title}
      leading={peer && <Avatar {...peer} size={32} />}
      action={thread && <ChatMenu thread={thread} side={side} title={title} />}
    />
  );
}

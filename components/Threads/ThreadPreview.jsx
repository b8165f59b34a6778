import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import { selectDraft, selectThreadQueue } from '../../redux/messageQueueSlice';
import { AppText } from '../common';

/** The most pressing of: unread text, an unsent message, a draft, the last text. */
export default function ThreadPreview({ thread }) {
  const { t } = useTranslation();
  const draft = useSelector(state => selectDraft(state, thread.id)).trim();
  const [queued] = useSelector(state => selectThreadQueue(state, thread.id));
  const { lastMessage, unreadCount } = thread;

  function getPreview() {
    if (thread.blocked) return { text: t('threads.blocked') };
    if (unreadCount > 0) return { text: lastMessage.text, color: 'primary' };
    if (queued) return { label: t('threads.unsent'), text: queued.text };
    if (draft) return { label: t('threads.draft'), text: draft };
    if (!lastMessage) return { text: t(`threads.opened.${thread.openedBy}`) };
    if (lastMessage.side === 'company') return { text: lastMessage.text };
    return { text: t('threads.ownMessage', { text: lastMessage.text }) };
  }

  const { label, text, color = 'textMuted' } = getPreview();
  return (
    <AppText color={color} numberOfLines={2} className="flex-1">
      {label && (
        <AppText variant="bodyStrong" color="accentText">
          {`${label} `}
        </AppText>
      )}
      {text.replace(/\s*\n\s*/g, ' ')}
    </AppText>
  );
}

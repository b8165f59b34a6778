import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AppButton, Callout } from '../common';
import BlockSheet from './BlockSheet';
import Composer from './Composer';

/** The composer, or the reason why nothing can be sent. */
export default function ChatFooter({ threadId, chat }) {
  const { t } = useTranslation();
  const { bottom } = useSafeAreaInsets();
  const [isUnblockOpen, setIsUnblockOpen] = useState(false);
  const { thread, side, isClosed } = chat;
  const isBlocked = !isClosed && Boolean(thread?.blocked);

  return (
    <View
      className="gap-2 border-t border-divider bg-surface px-4 pt-3"
      style={{ paddingBottom: bottom + 12 }}
    >
      {isClosed && (
        <Callout icon="lock-closed-outline" text={t('errors.thread_closed')} />
      )}
      {isBlocked && (
        <Callout icon="ban-outline" text={t(`chat.blocked.${side}`)} />
      )}
      {isBlocked && side === 'seeker' && (
        <AppButton
          label={t('chat.unblock.label')}
          variant="outline"
          onPress={() => setIsUnblockOpen(true)}
        />
      )}
      {!isClosed && !isBlocked && <Composer threadId={threadId} />}
      {isUnblockOpen && (
        <BlockSheet
          thread={thread}
          action="unblock"
          onDismiss={() => setIsUnblockOpen(false)}
        />
      )}
    </View>
  );
}

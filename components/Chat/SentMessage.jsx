import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatTime, joinDetails } from '../../utils/formatting';
import { AppText } from '../common';
import Bubble from './Bubble';

export default function SentMessage({ row }) {
  const { t } = useTranslation();
  const { message, isOwnSide, startsGroup, endsGroup, showsReadMark } = row;
  const alignment = isOwnSide ? 'self-end' : 'self-start';

  return (
    <View className={`gap-1 ${startsGroup ? 'pt-2' : 'pt-1'}`}>
      {startsGroup && Boolean(message.senderName) && (
        <AppText
          variant="badge"
          color="textMuted"
          numberOfLines={1}
          className={`max-w-[82%] px-1 ${alignment}`}
        >
          {message.senderName}
        </AppText>
      )}
      <Bubble text={message.text} variant={isOwnSide ? 'own' : 'peer'} />
      {(endsGroup || showsReadMark) && (
        <AppText
          variant="secondary"
          color="textMuted"
          className={`px-1 ${alignment}`}
        >
          {joinDetails(
            showsReadMark && t('chat.read'),
            formatTime(message.sentAt),
          )}
        </AppText>
      )}
    </View>
  );
}

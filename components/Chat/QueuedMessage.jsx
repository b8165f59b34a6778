import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatError } from '../../utils/formatting';
import { AppText, Icon, Touchable } from '../common';
import Bubble from './Bubble';

export default function QueuedMessage({ row, onPressRetryMark }) {
  const { t } = useTranslation();
  const { message, isStalled } = row;
  const { refusalCode } = message;
  const markText = refusalCode
    ? t('chat.refused', { reason: formatError({ code: refusalCode }) })
    : t('chat.notSent');

  return (
    <View className="pt-2">
      <Bubble text={message.text} variant="queued" />
      {isStalled ? (
        <Touchable
          aria-label={markText}
          className="min-h-touchTarget max-w-[82%] flex-row items-start gap-1 self-end px-1 pt-1"
          onPress={onPressRetryMark}
        >
          <Icon
            name={refusalCode ? 'alert-circle' : 'refresh'}
            size={17}
            color="error"
          />
          <AppText variant="secondaryStrong" color="error" className="shrink">
            {markText}
          </AppText>
          {refusalCode && (
            <Icon name="chevron-forward" size={17} color="error" />
          )}
        </Touchable>
      ) : (
        <AppText
          variant="secondary"
          color="textMuted"
          className="self-end px-1 pt-1"
        >
          {t('chat.sending')}
        </AppText>
      )}
    </View>
  );
}

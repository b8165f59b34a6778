import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import apiRules from '../../constants/apiRules.json';
import useAnnouncement from '../../hooks/useAnnouncement';
import useMessageDraft from '../../hooks/useMessageDraft';
import { formatNumber } from '../../utils/formatting';
import { AppText, AppTextInput, Icon, Touchable } from '../common';

// Leaves room for the history above the keyboard, on a small phone too.
const MAX_INPUT_HEIGHT_RATIO = 0.18;

/**
 * Enter only adds a line, since it also confirms an IME conversion. The input
 * has no `maxLength`, which would cut a conversion short.
 */
export default function Composer({ threadId }) {
  const { t } = useTranslation();
  const { height: windowHeight } = useWindowDimensions();
  const draft = useMessageDraft(threadId);
  const maxLength = formatNumber(apiRules.maxMessageLength);
  const limitText = draft.isTooLong ? t('chat.tooLong', { maxLength }) : '';
  useAnnouncement(limitText);

  return (
    <View className="gap-1.5">
      {draft.isNearLimit && (
        <View className="flex-row gap-2 px-1">
          <AppText variant="secondaryStrong" color="error" className="flex-1">
            {limitText}
          </AppText>
          <AppText
            variant="secondaryStrong"
            color={draft.isTooLong ? 'error' : 'textMuted'}
          >
            {t('common.characterCount', {
              length: formatNumber(draft.length),
              maxLength,
            })}
          </AppText>
        </View>
      )}
      <View className="flex-row items-end gap-2">
        <AppTextInput
          multiline
          aria-label={t('chat.inputLabel')}
          aria-invalid={draft.isTooLong}
          placeholder={t('chat.inputLabel')}
          value={draft.text}
          textAlignVertical="center"
          className="min-h-touchTarget flex-1 rounded-sheet bg-background px-4 py-3.5"
          style={{ maxHeight: windowHeight * MAX_INPUT_HEIGHT_RATIO }}
          onChangeText={draft.changeText}
        />
        <Touchable
          aria-label={t('chat.send')}
          disabled={!draft.canSend}
          className={`h-touchTarget w-touchTarget items-center justify-center rounded-full ${draft.canSend ? 'bg-accent' : 'bg-divider'}`}
          onPress={draft.sendDraft}
        >
          <Icon
            name="arrow-up"
            size={24}
            color={draft.canSend ? 'primary' : 'outline'}
          />
        </Touchable>
      </View>
    </View>
  );
}

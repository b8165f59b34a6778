import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ErrorCallout, WriteButton } from '../common';

/** Scrolling loads history by itself. This shows the progress, and retries. */
export default function OlderMessagesButton({ mutation }) {
  const { t } = useTranslation();
  return (
    <View className="px-4">
      <WriteButton
        label={t('chat.loadOlder')}
        variant="link"
        loading={mutation.isPending}
        onPress={mutation.mutate}
      />
      <ErrorCallout error={mutation.error} />
    </View>
  );
}

import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, Icon } from '../common';

/** Replaces the QR code, so that nobody queues with a cancelled ticket. */
export default function CancelledStub({ fair }) {
  const { t } = useTranslation();
  const isFairCancelled = fair.status === 'cancelled';
  return (
    <View className="items-center gap-2 px-5 pb-10 pt-6">
      <View className="mb-2 h-20 w-20 items-center justify-center rounded-full bg-errorContainer">
        <Icon name="close" size={40} color="error" />
      </View>
      <AppText variant="rowTitle" color="error" className="text-center">
        {t(isFairCancelled ? 'fairs.cancelled' : 'ticket.cancelled')}
      </AppText>
      <AppText color="textMuted" className="text-center">
        {t(isFairCancelled ? 'fairs.cancelledBody' : 'ticket.cancelledBody')}
      </AppText>
    </View>
  );
}

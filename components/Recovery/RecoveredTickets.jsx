import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFullBrightness, useSleepPrevention } from '../../hooks/display';
import useAndroidBack from '../../hooks/useAndroidBack';
import { AppButton, Screen, ScrollContent } from '../common';
import { TicketCard } from '../Ticket';

export default function RecoveredTickets({ tickets, onClose }) {
  const { t } = useTranslation();
  useFullBrightness();
  useSleepPrevention();
  useAndroidBack(onClose);

  return (
    <Screen dark offlineText={t('ticket.offline')}>
      <ScrollContent>
        {tickets.map(ticket => (
          <TicketCard key={ticket.id} reservation={ticket} />
        ))}
      </ScrollContent>
      <View className="px-4 py-3">
        <AppButton
          variant="raised"
          label={t('common.close')}
          onPress={onClose}
        />
      </View>
    </Screen>
  );
}

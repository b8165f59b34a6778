import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText } from '../common';

const STEPS = ['reserved', 'checked_in', 'exited'];

export default function TicketSteps({ status }) {
  const { t } = useTranslation();
  const currentIndex = STEPS.indexOf(status);
  return (
    <View
      accessible
      role="group"
      aria-label={t('ticket.status', { status: t(`ticketStatuses.${status}`) })}
      className="flex-row gap-1.5"
    >
      {STEPS.map((step, index) => (
        <View key={step} className="flex-1 gap-1">
          <View
            className={`h-1.5 rounded-full ${index <= currentIndex ? 'bg-success' : 'bg-divider'}`}
          />
          <AppText
            variant={step === status ? 'secondaryStrong' : 'secondary'}
            color={step === status ? 'success' : 'textMuted'}
            className="text-center"
          >
            {t(`ticketStatuses.${step}`)}
          </AppText>
        </View>
      ))}
    </View>
  );
}

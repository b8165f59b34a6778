import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import apiRules from '../../constants/apiRules.json';
import useToday from '../../hooks/useToday';
import { formatTime, joinDetails } from '../../utils/formatting';
import { Appear, AppText, Badge } from '../common';

function getHintKey({ status, walkIn, fair }, today) {
  if (fair.date < today) return 'fairs.ended';
  if (status === 'checked_in') return 'ticket.showAtExit';
  return walkIn ? 'ticket.showWalkIn' : 'ticket.showAtReception';
}

/** What to do next with a `reserved` or `checked_in` ticket. */
export default function TicketHint({ ticket }) {
  const { t } = useTranslation();
  const today = useToday();
  const points = apiRules.points.visit;

  return (
    <View className="gap-2 px-2">
      {ticket.status === 'checked_in' && (
        <Appear distance={8}>
          <View className="items-center">
            <Badge
              tone="success"
              icon="checkmark-circle"
              label={joinDetails(
                t('ticket.checkedInAt', {
                  time: formatTime(ticket.checkedInAt),
                }),
                !ticket.walkIn && t('common.pointsAdded', { points }),
              )}
            />
          </View>
        </Appear>
      )}
      <AppText
        variant="secondary"
        color="textMutedInverse"
        className="text-center"
      >
        {t(getHintKey(ticket, today), { points })}
      </AppText>
    </View>
  );
}

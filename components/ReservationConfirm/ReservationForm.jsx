import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import apiRules from '../../constants/apiRules.json';
import { useAccountQuery } from '../../hooks/account';
import { useReserveMutation } from '../../hooks/reservations';
import useNotificationPrompt from '../../hooks/useNotificationPrompt';
import useOutcomeFeedback from '../../hooks/useOutcomeFeedback';
import routes from '../../navigation/routes';
import { isIssuingTickets } from '../../utils/fairs';
import {
  Callout,
  ErrorCallout,
  Footer,
  ScrollContent,
  WriteButton,
} from '../common';
import { FairSummaryCard } from '../Fairs';
import ProfileCompleteness from './ProfileCompleteness';

export default function ReservationForm({ fair, hasTicket }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const profile = useAccountQuery().data?.profile;
  const mutation = useReserveMutation();
  const promptForNotifications = useNotificationPrompt();
  const playFeedback = useOutcomeFeedback();
  const fairId = fair.id;
  // The fair can open, close or be cancelled while this screen is shown.
  const walkIn = fair.status === 'open';
  const isAvailable = isIssuingTickets(fair);

  const openTicket = useEffectEvent(() => {
    navigation.replace(routes.ticket, { fairId });
    playFeedback('success', t('ticketStatuses.reserved'));
    promptForNotifications();
  });

  // The ticket can also arrive by socket or refetch, after a lost response.
  useEffect(() => {
    if (hasTicket && isFocused) openTicket();
  }, [hasTicket, isFocused]);

  return (
    <>
      <ScrollContent>
        <FairSummaryCard fair={fair} />
        {walkIn && (
          <Callout tone="warning" icon="walk" text={t('fairs.walkInNote')} />
        )}
        {isAvailable && !walkIn && (
          <Callout
            tone="success"
            icon="ticket"
            text={t('reservationConfirm.terms', {
              points: apiRules.points.visit,
            })}
          />
        )}
        {profile && <ProfileCompleteness profile={profile} />}
      </ScrollContent>
      <Footer>
        {isAvailable && <ErrorCallout error={mutation.error} />}
        <WriteButton
          label={t(walkIn ? 'fairs.getWalkIn' : 'reservationConfirm.submit')}
          disabledReason={!isAvailable && t('errors.fair_not_reservable')}
          loading={mutation.isPending}
          onPress={() => mutation.mutate({ fairId, walkIn })}
        />
      </Footer>
    </>
  );
}

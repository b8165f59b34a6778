import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import useOutcomeFeedback from './useOutcomeFeedback';

const OUTCOME_BY_STATUS = {
  reserved: 'warning',
  checked_in: 'success',
  exited: 'success',
  cancelled: 'error',
};

/** Plays a haptic and announces the ticket's `status` when it changes. */
export default function useTicketFeedback(status) {
  const { t } = useTranslation();
  const playFeedback = useOutcomeFeedback();
  const previousStatus = useRef(status);

  const reportStatus = useEffectEvent(() =>
    playFeedback(OUTCOME_BY_STATUS[status], t(`ticketStatuses.${status}`)),
  );

  useEffect(() => {
    if (status !== previousStatus.current) reportStatus();
    previousStatus.current = status;
  }, [status]);
}

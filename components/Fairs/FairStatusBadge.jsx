import { useTranslation } from 'react-i18next';
import { getFairStatus } from '../../utils/fairs';
import { Badge, TicketStatusBadge } from '../common';

const TONE_BY_STATUS = {
  scheduled: 'neutral',
  open: 'success',
  closed: 'neutral',
  cancelled: 'error',
};

/** The seeker's `ticketStatus` if there is one, or else the fair's status. */
export default function FairStatusBadge({ fair, ticketStatus }) {
  const { t } = useTranslation();
  const status = getFairStatus(fair);
  const isUnused = ticketStatus === 'reserved' && status === 'closed';

  if (ticketStatus && !isUnused) {
    return <TicketStatusBadge status={ticketStatus} />;
  }
  return (
    <Badge
      label={t(`fairs.statuses.${status}`)}
      tone={TONE_BY_STATUS[status]}
    />
  );
}

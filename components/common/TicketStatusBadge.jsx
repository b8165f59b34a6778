import { useTranslation } from 'react-i18next';
import Badge from './Badge';

const PROPS_BY_STATUS = {
  reserved: { tone: 'success' },
  checked_in: { tone: 'success', icon: 'checkmark-circle' },
  exited: { tone: 'neutral' },
  cancelled: { tone: 'error' },
};

export default function TicketStatusBadge({ status }) {
  const { t } = useTranslation();
  return (
    <Badge label={t(`ticketStatuses.${status}`)} {...PROPS_BY_STATUS[status]} />
  );
}

import { useTranslation } from 'react-i18next';
import { getFairStatus } from '../../utils/fairs';
import { formatCardLimit } from '../../utils/points';
import { Callout, ScrollContent } from '../common';
import { FairStatusBadge, FairSummaryCard } from '../Fairs';
import ExhibitorsCard from './ExhibitorsCard';
import FairFooter from './FairFooter';
import FairNote from './FairNote';
import SeminarTimetable from './SeminarTimetable';

export default function FairDetailContent({ fair, ticket }) {
  const { t } = useTranslation();
  const status = getFairStatus(fair);
  const badge = ticket && (
    <FairStatusBadge fair={fair} ticketStatus={ticket.status} />
  );

  return (
    <>
      <ScrollContent>
        <FairSummaryCard fair={fair} badge={badge} />
        {status === 'closed' && (
          <Callout icon="time-outline" text={t('fairs.ended')} />
        )}
        {status === 'cancelled' ? (
          <FairNote
            icon="close-circle"
            color="error"
            title={t('fairs.cancelled')}
            body={t('fairs.cancelledBody')}
          />
        ) : (
          <>
            <ExhibitorsCard fair={fair} />
            {fair.seminars?.length > 0 && (
              <SeminarTimetable seminars={fair.seminars} />
            )}
            <FairNote
              icon="people-outline"
              title={t('fairDetail.consultation')}
              body={fair.consultationNote || t('fairDetail.consultationBody')}
            />
            {fair.maxGiftCards !== null && (
              <FairNote
                icon="gift-outline"
                title={t('fairDetail.giftCards')}
                body={formatCardLimit(fair.maxGiftCards)}
              />
            )}
          </>
        )}
      </ScrollContent>
      <FairFooter fair={fair} ticket={ticket} />
    </>
  );
}

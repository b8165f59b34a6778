import { useTranslation } from 'react-i18next';
import { formatHours } from '../../utils/formatting';
import { Appear, AppText, HeaderCard, SeriesBadge, Touchable } from '../common';
import { ExitSummary } from '../Ticket';
import FairDayActions from './FairDayActions';
import FairFact from './FairFact';
import FairHeading from './FairHeading';
import FairStatusBadge from './FairStatusBadge';
import PointsProgress from './PointsProgress';

/** A fair held today, with what the seeker needs next. `onPress` opens its detail. */
export default function FairDayCard({ fair, ticket, hasScanner, onPress }) {
  const { t } = useTranslation();
  const hasArrived = Boolean(ticket?.checkedInAt);

  return (
    <HeaderCard className="gap-4">
      <Touchable onPress={onPress} className="min-h-touchTarget gap-2.5">
        <FairHeading fair={fair} maxTitleLines={3}>
          {!ticket && <SeriesBadge series={fair.series} />}
          <FairStatusBadge fair={fair} ticketStatus={ticket?.status} />
        </FairHeading>
        {!hasArrived && (
          <FairFact
            icon="location-outline"
            text={fair.venueName}
            detail={formatHours(fair)}
          />
        )}
      </Touchable>
      {ticket?.status === 'checked_in' && (
        <Appear distance={6}>
          <PointsProgress />
        </Appear>
      )}
      {ticket?.status === 'exited' && <ExitSummary ticket={ticket} />}
      {!ticket && fair.status === 'cancelled' && (
        <AppText color="textMutedInverse">{t('fairs.cancelledBody')}</AppText>
      )}
      <FairDayActions fair={fair} ticket={ticket} hasScanner={hasScanner} />
    </HeaderCard>
  );
}

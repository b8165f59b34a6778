import { formatSchedule } from '../../utils/fairs';
import { HeaderCard, SeriesBadge } from '../common';
import FairFact from './FairFact';
import FairHeading from './FairHeading';

/** What, when and where. `badge` follows the series, and `children` the venue. */
export default function FairSummaryCard({ fair, badge, children }) {
  return (
    <HeaderCard className="gap-2.5">
      <FairHeading fair={fair}>
        <SeriesBadge series={fair.series} />
        {badge}
      </FairHeading>
      <FairFact icon="calendar-outline" text={formatSchedule(fair)} />
      <FairFact
        icon="location-outline"
        text={fair.venueName}
        detail={fair.venueAddress}
      />
      {children}
    </HeaderCard>
  );
}

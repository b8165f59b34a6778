import { formatSignedNumber } from '../../utils/formatting';
import { AppText, ListRow, ToneIcon } from '../common';

const STYLE_BY_REASON = {
  reserved_visit: { icon: 'ticket', tone: 'success' },
  interview: { icon: 'chatbubbles', tone: 'info' },
  redeemed: { icon: 'gift', tone: 'accent' },
};

export default function PointRow({ reason, points, title, subtitle }) {
  return (
    <ListRow
      accessible
      title={title}
      subtitle={subtitle}
      leading={<ToneIcon {...STYLE_BY_REASON[reason]} />}
      trailing={
        <AppText
          variant="rowTitle"
          color={points > 0 ? 'success' : 'textMuted'}
        >
          {formatSignedNumber(points)}
        </AppText>
      }
    />
  );
}

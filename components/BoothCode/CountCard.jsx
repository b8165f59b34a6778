import { formatNumber } from '../../utils/formatting';
import { AppText, Card } from '../common';

export default function CountCard({ count, label, onPress }) {
  const countText = count === undefined ? '–' : formatNumber(count);
  return (
    <Card
      aria-label={`${label}: ${countText}`}
      className="flex-1"
      onPress={onPress}
    >
      <AppText variant="tabTitle">{countText}</AppText>
      <AppText variant="secondary" color="textMuted">
        {label}
      </AppText>
    </Card>
  );
}

import { useTranslation } from 'react-i18next';
import Badge from './Badge';

export default function SeriesBadge({ series }) {
  const { t } = useTranslation();
  const tone = series === 'engineer' ? 'info' : 'accent';
  return <Badge label={t(`series.${series}`)} tone={tone} />;
}

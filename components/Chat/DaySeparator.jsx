import { useTranslation } from 'react-i18next';
import { formatDate } from '../../utils/formatting';
import { countDaysBetween, isCurrentYear } from '../../utils/japanTime';
import { AppText } from '../common';

/** `date` and `today` are `yyyy-MM-dd` dates. */
export default function DaySeparator({ date, today }) {
  const { t } = useTranslation();
  const relativeLabels = [t('common.today'), t('common.yesterday')];
  const label =
    relativeLabels[countDaysBetween(date, today)] ??
    formatDate(date, isCurrentYear(date) ? 'weekdayMonthDay' : 'yearMonthDay');

  return (
    <AppText
      role="heading"
      variant="secondary"
      color="textMuted"
      className="pb-0.5 pt-4 text-center"
    >
      {label}
    </AppText>
  );
}

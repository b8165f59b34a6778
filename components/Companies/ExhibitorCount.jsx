import { useTranslation } from 'react-i18next';
import { joinDetails } from '../../utils/formatting';
import { AppText } from '../common';

export default function ExhibitorCount({
  matches,
  totalCount,
  interviewedIds,
}) {
  const { t } = useTranslation();
  const matchCount = matches.length;
  const interviewCount = matches.filter(({ companyId }) =>
    interviewedIds.has(companyId),
  ).length;

  return (
    <AppText aria-live="polite" variant="secondary" color="textMuted">
      {joinDetails(
        matchCount === totalCount
          ? t('companies.companyCount', { count: totalCount })
          : t('companies.matchCount', { count: totalCount, matchCount }),
        interviewCount && t('companies.interviewCount', { interviewCount }),
      )}
    </AppText>
  );
}

import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import useTodaysFairs from '../../hooks/useTodaysFairs';
import { formatDate } from '../../utils/formatting';
import {
  QueryView,
  Screen,
  ScrollContent,
  StatusView,
  TabHeader,
} from '../common';
import FairChoice from './FairChoice';

/**
 * Calls `children` with the fair that staff work at. Until there is one, it is
 * a screen named `title` that asks which, or says that there is none today.
 */
export default function StaffFairView({ title, children }) {
  const { t } = useTranslation();
  const { query, fairs, fair, nextFair, needsChoice, chooseFair } =
    useTodaysFairs();

  // The key discards one fair's results and search when another is chosen.
  if (fair) return <Fragment key={fair.id}>{children(fair)}</Fragment>;

  const noFairBody = nextFair
    ? t('staffFair.nextFair', {
        title: nextFair.title,
        date: formatDate(nextFair.date, 'weekdayMonthDay'),
      })
    : t('staffFair.noNextFair');

  return (
    <Screen header={<TabHeader title={title} />}>
      <QueryView query={query}>
        {() => (
          <ScrollContent>
            {needsChoice ? (
              <FairChoice fairs={fairs} onChoose={chooseFair} />
            ) : (
              <StatusView
                icon="calendar-outline"
                title={t('staffFair.noFairTitle')}
                body={noFairBody}
              />
            )}
          </ScrollContent>
        )}
      </QueryView>
    </Screen>
  );
}

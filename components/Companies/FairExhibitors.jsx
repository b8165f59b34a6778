import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useExhibitsQuery } from '../../hooks/fairs';
import routes from '../../navigation/routes';
import { formatShortDate } from '../../utils/formatting';
import { QueryView, ScrollContent, StatusView } from '../common';
import ExhibitorList from './ExhibitorList';
import ExhibitorSkeleton from './ExhibitorSkeleton';

/** A fair's exhibitor list, or the reason why it has none yet. */
export default function FairExhibitors({ fairId }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const exhibitsQuery = useExhibitsQuery(fairId);

  function renderExhibits({ exhibits, published, publishAt }) {
    if (exhibits.length > 0) {
      return <ExhibitorList fairId={fairId} exhibits={exhibits} />;
    }
    const status = published
      ? {
          icon: 'business-outline',
          title: t('companies.emptyTitle'),
          body: t('companies.emptyBody'),
        }
      : {
          icon: 'time-outline',
          title: t('companies.unpublishedTitle', {
            date: formatShortDate(publishAt),
          }),
          body: t('fairDetail.exhibitorsComing'),
        };
    return (
      <ScrollContent>
        <StatusView
          {...status}
          action={{
            label: t('companies.viewFair'),
            variant: 'outline',
            onPress: () => navigation.navigate(routes.fairDetail, { fairId }),
          }}
        />
      </ScrollContent>
    );
  }

  return (
    <QueryView query={exhibitsQuery} skeleton={<ExhibitorSkeleton />}>
      {renderExhibits}
    </QueryView>
  );
}

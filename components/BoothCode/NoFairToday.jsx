import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import routes from '../../navigation/routes';
import { formatDate } from '../../utils/formatting';
import { ScrollContent, StatusView } from '../common';

export default function NoFairToday({ nextFair }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const body = nextFair
    ? t('boothCode.nextFair', {
        title: nextFair.title,
        date: formatDate(nextFair.date, 'weekdayMonthDay'),
      })
    : t('boothCode.noNextFair');

  return (
    <ScrollContent>
      <StatusView
        icon="calendar-outline"
        title={t('boothCode.noFairTitle')}
        body={body}
        action={{
          label: t('boothCode.viewCandidates'),
          onPress: () => navigation.navigate(routes.candidateList),
        }}
      />
    </ScrollContent>
  );
}

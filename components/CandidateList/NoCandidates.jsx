import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import routes from '../../navigation/routes';
import { ScrollContent, StatusView } from '../common';

export default function NoCandidates() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScrollContent>
      <StatusView
        icon="people-outline"
        title={t('candidates.emptyTitle')}
        body={t('candidates.emptyBody')}
        action={{
          label: t('candidates.showBoothCode'),
          onPress: () => navigation.navigate(routes.boothCode),
        }}
      />
    </ScrollContent>
  );
}

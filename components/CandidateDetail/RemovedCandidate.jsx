import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import routes from '../../navigation/routes';
import { ScrollContent, StatusView } from '../common';

export default function RemovedCandidate() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScrollContent>
      <StatusView
        icon="person-remove-outline"
        title={t('candidates.removedTitle')}
        body={t('candidates.removedBody')}
        action={{
          label: t('boothCode.viewCandidates'),
          onPress: () =>
            navigation.popTo(routes.tabs, { screen: routes.candidateList }),
        }}
      />
    </ScrollContent>
  );
}

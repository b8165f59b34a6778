import { useTranslation } from 'react-i18next';
import { Screen, StackHeader } from '../components/common';
import { FairDetailContent } from '../components/FairDetail';
import { FairQueryView } from '../components/Fairs';
import { useFairQuery } from '../hooks/fairs';
import { findTicket } from '../utils/tickets';

export default function FairDetailScreen({ route }) {
  const { t } = useTranslation();
  const fairQuery = useFairQuery(route.params.fairId);
  return (
    <Screen header={<StackHeader title={t('fairDetail.title')} />}>
      <FairQueryView query={fairQuery}>
        {(fair, reservations) => (
          <FairDetailContent
            fair={fair}
            ticket={findTicket(reservations, fair)}
          />
        )}
      </FairQueryView>
    </Screen>
  );
}

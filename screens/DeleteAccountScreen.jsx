import { useTranslation } from 'react-i18next';
import { DeleteAccountFooter, DeletionSummary } from '../components/Account';
import { QueryView, Screen, StackHeader } from '../components/common';
import { usePointsQuery } from '../hooks/points';
import { useReservationsQuery } from '../hooks/reservations';

export default function DeleteAccountScreen() {
  const { t } = useTranslation();
  const pointsQuery = usePointsQuery();
  const reservationsQuery = useReservationsQuery();

  return (
    <Screen header={<StackHeader title={t('deleteAccount.title')} />}>
      <QueryView query={pointsQuery}>
        {({ balance }) => (
          <QueryView query={reservationsQuery}>
            {reservations => (
              <>
                <DeletionSummary
                  balance={balance}
                  reservations={reservations}
                />
                <DeleteAccountFooter balance={balance} />
              </>
            )}
          </QueryView>
        )}
      </QueryView>
    </Screen>
  );
}

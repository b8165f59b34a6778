import { useTranslation } from 'react-i18next';
import {
  countUncollectedCards,
  listOpenTickets,
} from '../../utils/accountDeletion';
import {
  formatNumber,
  formatShortDate,
  joinDetails,
} from '../../utils/formatting';
import {
  AppText,
  Callout,
  ListRow,
  RowGroup,
  ScrollContent,
  SectionTitle,
} from '../common';

function formatTicket({ fair }) {
  return joinDetails(formatShortDate(fair.date), fair.title);
}

/** What deleting the account loses, and what stays. */
export default function DeletionSummary({ balance, reservations }) {
  const { t } = useTranslation();
  const tickets = listOpenTickets(reservations);
  const cardCount = countUncollectedCards(reservations);

  return (
    <ScrollContent>
      <Callout tone="error" icon="warning" text={t('deleteAccount.warning')} />
      <SectionTitle>{t('deleteAccount.lost')}</SectionTitle>
      <RowGroup>
        <ListRow
          icon="gift-outline"
          title={t('deleteAccount.points', { points: formatNumber(balance) })}
          subtitle={t('deleteAccount.pointsBody')}
        />
        {cardCount > 0 && (
          <ListRow
            icon="card-outline"
            title={t('deleteAccount.uncollectedCards', { count: cardCount })}
            subtitle={t('deleteAccount.uncollectedCardsBody')}
          />
        )}
        {tickets.length > 0 && (
          <ListRow
            icon="ticket-outline"
            title={t('deleteAccount.tickets', { count: tickets.length })}
            subtitle={tickets.map(formatTicket).join('\n')}
          />
        )}
        <ListRow
          icon="person-outline"
          title={t('deleteAccount.profile')}
          subtitle={t('deleteAccount.profileBody')}
        />
        <ListRow
          icon="chatbubbles-outline"
          title={t('deleteAccount.messages')}
          subtitle={t('deleteAccount.messagesBody')}
        />
      </RowGroup>
      <SectionTitle>{t('deleteAccount.kept')}</SectionTitle>
      <RowGroup>
        <ListRow
          icon="business-outline"
          title={t('deleteAccount.boothProfiles')}
          subtitle={t('deleteAccount.boothProfilesBody')}
        />
        <ListRow
          icon="receipt-outline"
          title={t('deleteAccount.records')}
          subtitle={t('deleteAccount.recordsBody')}
        />
      </RowGroup>
      <AppText variant="secondary" color="textMuted" className="px-1">
        {t('deleteAccount.signUpAgain')}
      </AppText>
    </ScrollContent>
  );
}

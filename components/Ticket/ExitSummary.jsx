import { useTranslation } from 'react-i18next';
import { countPendingCards } from '../../utils/gateRules';
import { GiftCardPanel } from '../Points';

/** The gift cards of an exited ticket: none, still to collect, or received. */
export default function ExitSummary({ ticket }) {
  const { t } = useTranslation();
  const { cardsDue, cardsGiven } = ticket;
  const pendingCount = countPendingCards(ticket);

  if (cardsDue === 0) {
    return (
      <GiftCardPanel
        icon="heart"
        title={t('ticket.thanks')}
        body={t('ticket.pointsCarryOver')}
      />
    );
  }
  if (pendingCount > 0) {
    return (
      <GiftCardPanel
        title={t('ticket.cardsToCollect', { count: pendingCount })}
        body={t('ticket.collectAtDesk')}
      />
    );
  }
  return (
    <GiftCardPanel
      icon="checkmark"
      title={t('ticket.cardsReceived', { count: cardsGiven })}
      body={t('ticket.thanks')}
    />
  );
}

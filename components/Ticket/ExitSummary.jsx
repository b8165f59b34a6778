import { useTranslation } from 'react-i18next';
import { GiftCardPanel } from '../Points';

/** The gift cards of an exited ticket: none, still to collect, or received. */
export default function ExitSummary({ ticket }) {
  const { t } = useTranslation();
  const { cardsDue, cardsGiven } = ticket;

  if (cardsDue === 0) {
    return (
      <GiftCardPanel
        icon="heart"
        title={t('ticket.thanks')}
        body={t('ticket.pointsCarryOver')}
      />
    );
  }
  if (cardsGiven < cardsDue) {
    return (
      <GiftCardPanel
        title={t('ticket.cardsToCollect', { count: cardsDue - cardsGiven })}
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

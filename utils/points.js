import i18next from 'i18next';
import apiRules from '../constants/apiRules.json';

const { interview, perCard } = apiRules.points;

/** Progress to the next gift card. At the fair's cap there is no next card. */
export function getCardProgress({ balance, cardsDue, maxGiftCards }) {
  const isCapped = maxGiftCards !== null && cardsDue >= maxGiftCards;
  const missingPoints = perCard - (balance % perCard);
  return {
    isCapped,
    missingPoints,
    missingInterviews: Math.ceil(missingPoints / interview),
    progress: isCapped ? 1 : (balance % perCard) / perCard,
  };
}

export function formatCardLimit(maxGiftCards) {
  return maxGiftCards === 0
    ? i18next.t('points.noCardsAtFair')
    : i18next.t('points.cardLimit', { count: maxGiftCards });
}

export function formatEntryTitle({ reason, points }) {
  return reason === 'redeemed'
    ? i18next.t('points.redeemed', { count: -points / perCard })
    : i18next.t(`points.reasons.${reason}`);
}

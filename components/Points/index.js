export { default as BalanceCard } from './BalanceCard';
export { default as EarningGuide } from './EarningGuide';
export { default as GiftCardPanel } from './GiftCardPanel';
export { default as PointRow } from './PointRow';

export { default as FairQueryView } from './FairQueryView';
export { default as FairRow } from './FairRow';
export { default as FairSections } from './FairSections';
export { default as FairStatusBadge } from './FairStatusBadge';
export { default as FairSummaryCard } from './FairSummaryCard';
export { default as ReserveButton } from './ReserveButton';

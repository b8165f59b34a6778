export { default as ExitSummary } from './ExitSummary';
export { default as ScanBoothButton } from './ScanBoothButton';
export { default as TicketButton } from './TicketButton';
export { default as TicketCard } from './TicketCard';
export { default as TicketContent } from './TicketContent';

export { default as DeleteAccountFooter } from './DeleteAccountFooter';
export { default as DeletionSummary } from './DeletionSummary';
export { default as LanguageRow } from './LanguageRow';
export { default as NotificationPermissionCard } from './NotificationPermissionCard';
export { default as NotificationSwitchRow } from './NotificationSwitchRow';
export { default as SignOutRow } from './SignOutRow';

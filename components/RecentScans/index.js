export { default as RecentScanRow } from './RecentScanRow';

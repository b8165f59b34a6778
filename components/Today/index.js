export { default as TodayReport } from './TodayReport';

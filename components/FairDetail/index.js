export { default as FairDetailContent } from './FairDetailContent';

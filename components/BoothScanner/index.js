export { default as InterviewSheet } from './InterviewSheet';
export { default as ScanStatus } from './ScanStatus';

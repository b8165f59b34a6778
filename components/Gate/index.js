export { default as FairSwitcher } from './FairSwitcher';
export { default as GateScanner } from './GateScanner';
export { default as HandoverSheet } from './HandoverSheet';
export { default as ScanResults } from './ScanResults';
export { default as StaffFairView } from './StaffFairView';
export { default as UndoScanSheet } from './UndoScanSheet';
export { default as VisitorName } from './VisitorName';
export { default as VisitorRow } from './VisitorRow';

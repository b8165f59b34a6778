export { default as ScannerFrame } from './ScannerFrame';
export { default as Viewfinder } from './Viewfinder';

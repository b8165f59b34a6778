export { default as VisitorDesk } from './VisitorDesk';

export { default as ThreadRow } from './ThreadRow';

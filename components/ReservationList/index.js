export { default as ReservationSections } from './ReservationSections';

export { default as ReservationForm } from './ReservationForm';

export { default as camera } from './camera';
export { default as display } from './display';
export { default as files } from './files';
export { default as haptics } from './haptics';
export { default as imagePicker } from './imagePicker';
export { default as notifications } from './notifications';
export { default as systemSettings } from './systemSettings';
export { default as tokenStorage } from './tokenStorage';

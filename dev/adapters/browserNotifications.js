import createCallRecorder from './createCallRecorder';

export default {
  requestPermission: createCallRecorder('requestNotificationPermission'),
  dismissAll: createCallRecorder('dismissAll'),
};

/** Returns a stand-in that appends its calls to `globalThis.meguriDeviceCalls`. */
export default function createCallRecorder(name) {
  return async (...args) => {
    globalThis.meguriDeviceCalls ??= [];
    globalThis.meguriDeviceCalls.push({ name, args });
  };
}

import * as Brightness from 'expo-brightness';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { Platform } from 'react-native';

let savedBrightness = null;
// Runs changes in order, so that a quick leave cannot restore before the raise.
let lastChange = Promise.resolve();

function enqueueChange(change) {
  lastChange = lastChange.then(change, change);
  return lastChange;
}

async function raiseBrightness() {
  savedBrightness ??= await Brightness.getBrightnessAsync();
  await Brightness.setBrightnessAsync(1);
}

async function restoreBrightness() {
  if (savedBrightness === null) return;
  // Android overrides the app's window; iOS changes the device's own setting.
  await (Platform.OS === 'android'
    ? Brightness.restoreSystemBrightnessAsync()
    : Brightness.setBrightnessAsync(savedBrightness));
  savedBrightness = null;
}

export default {
  raiseBrightness: () => enqueueChange(raiseBrightness),
  restoreBrightness: () => enqueueChange(restoreBrightness),
  preventSleep: activateKeepAwakeAsync,
  allowSleep: deactivateKeepAwake,
};

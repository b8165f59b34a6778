import { BarcodeDetector, prepareZXingModule } from 'barcode-detector/ponyfill';
import { Asset } from 'expo-asset';
import decoderAsset from 'zxing-wasm/reader/zxing_reader.wasm';
import browserFiles from './browserFiles';
import browserImagePicker from './browserImagePicker';
import browserNotifications from './browserNotifications';
import createCallRecorder from './createCallRecorder';

const TOKEN_KEY = 'sessionToken';

/** Without this, expo-camera downloads its QR decoder from a CDN. */
function installLocalDecoder() {
  const { uri } = Asset.fromModule(decoderAsset);
  prepareZXingModule({ overrides: { locateFile: () => uri } });
  globalThis.BarcodeDetector = BarcodeDetector;
}

/** On a phone, a multiline input grows with its text. */
function installGrowingInputs() {
  const styleSheet = new CSSStyleSheet();
  styleSheet.insertRule('textarea { field-sizing: content }');
  document.adoptedStyleSheets.push(styleSheet);
}

/** Stand-ins for the device APIs that a browser lacks. */
export default function createBrowserAdapters() {
  installLocalDecoder();
  installGrowingInputs();
  return {
    tokenStorage: {
      readToken: async () => localStorage.getItem(TOKEN_KEY),
      writeToken: async token => localStorage.setItem(TOKEN_KEY, token),
      deleteToken: async () => localStorage.removeItem(TOKEN_KEY),
    },
    display: {
      raiseBrightness: createCallRecorder('raiseBrightness'),
      restoreBrightness: createCallRecorder('restoreBrightness'),
      preventSleep: createCallRecorder('preventSleep'),
      allowSleep: createCallRecorder('allowSleep'),
    },
    haptics: { playFeedback: createCallRecorder('playFeedback') },
    systemSettings: { openSettings: createCallRecorder('openSettings') },
    files: browserFiles,
    imagePicker: browserImagePicker,
    notifications: browserNotifications,
  };
}

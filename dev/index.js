import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { Platform } from 'react-native';
import * as phoneAdapters from '../adapters';
import App from '../App';
import createRuntime from '../runtime';
import createBrowserAdapters from './adapters/createBrowserAdapters';
import pasteCamera from './adapters/pasteCamera';
import DevMenu from './DevMenu';
import settings from './settings';

const adapters = {
  ...(Platform.OS === 'web' ? createBrowserAdapters() : phoneAdapters),
  camera: pasteCamera,
};
const runtime = createRuntime({ apiUrl: settings.apiUrl, adapters });

registerRootComponent(() =>
  createElement(App, { runtime }, settings.showsMenu && createElement(DevMenu)),
);

import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import * as adapters from './adapters';
import App from './App';
import createRuntime from './runtime';

const runtime = createRuntime({
  apiUrl: process.env.EXPO_PUBLIC_API_URL,
  adapters,
});

registerRootComponent(() => createElement(App, { runtime }));

import { onlineManager } from '@tanstack/react-query';
import { io } from 'socket.io-client';
import ApiError from './ApiError';
import { probeServer } from './connectivity';
import { REQUEST_TIMEOUT_MS } from './httpClient';

const REFUSAL_RETRY_MS = 3000;

let socket;
let sessionToken = null;

/** The socket is open exactly while someone is signed in and online. */
function syncConnection() {
  if (!sessionToken || !onlineManager.isOnline()) socket.disconnect();
  else if (!socket.active) socket.connect();
}

export function configureSocketClient({ apiUrl, onUnauthenticated }) {
  socket = io(apiUrl, {
    transports: ['websocket'],
    autoConnect: false,
    auth: sendAuth => sendAuth({ token: sessionToken }),
  });
  // Socket.IO retries by itself, except after a refusal or a server's disconnect.
  socket.on('connect_error', error => {
    if (error.data?.code === 'unauthenticated') onUnauthenticated();
    else if (socket.active) probeServer();
    else setTimeout(syncConnection, REFUSAL_RETRY_MS);
  });
  socket.on('disconnect', reason => {
    if (reason === 'io server disconnect') syncConnection();
    else if (reason !== 'io client disconnect') probeServer();
  });
  onlineManager.subscribe(syncConnection);
}

export function setSocketToken(token) {
  sessionToken = token;
  socket.disconnect();
  syncConnection();
}

/** @returns {() => void} A function that removes the listener. */
export function subscribeToEvent(eventName, listener) {
  socket.on(eventName, listener);
  return () => socket.off(eventName, listener);
}

/** Resolves to the acknowledgement, or rejects with an ApiError. */
export async function emitEvent(eventName, payload) {
  // Socket.IO would buffer the event, and could send it under the next session.
  if (!socket.connected) throw new ApiError({ code: 'unreachable' });
  const reply = await socket
    .timeout(REQUEST_TIMEOUT_MS)
    .emitWithAck(eventName, payload)
    .catch(() => ({ code: 'timeout' }));
  if (reply.code) throw new ApiError(reply);
  return reply;
}

import { EventEmitter } from 'node:events';

let latestSocket;

/** Stands in for socket.io-client. `emit` plays an event from the server. */
export function io() {
  const socket = Object.assign(new EventEmitter(), {
    connected: false,
    active: false,
    connect: () => Object.assign(socket, { connected: true, active: true }),
    disconnect: () =>
      Object.assign(socket, { connected: false, active: false }),
    timeout: () => socket,
    emitWithAck: jest.fn(),
  });
  latestSocket = socket.setMaxListeners(0);
  return socket;
}

export function getLatestSocket() {
  return latestSocket;
}

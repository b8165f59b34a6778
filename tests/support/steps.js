import { act, fireEvent, screen } from '@testing-library/react-native';

export function advanceClock(milliseconds) {
  return act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** Runs `action`, then the zero-delay timers that deliver query results. */
export async function performAction(action) {
  await act(async () => action());
  await advanceClock(0);
}

function pressElement(element) {
  return performAction(() => fireEvent.press(element));
}

export async function pressControl(role, name) {
  await pressElement(await screen.findByRole(role, { name }));
}

export const openTab = name => pressControl('tab', name);

export const pressButton = name => pressControl('button', name);

/** Presses a sheet's button, which can share its name with the one that opened it. */
export async function pressSheetButton(name) {
  await screen.findByRole('button', { name: 'Cancel' });
  await pressElement(screen.getAllByRole('button', { name }).at(-1));
}

export async function pressText(text) {
  await pressElement(await screen.findByText(text));
}

export async function typeText(label, text) {
  const input = await screen.findByLabelText(label);
  await performAction(() => fireEvent.changeText(input, text));
}

export function queryCamera() {
  return screen.queryByTestId('camera', { includeHiddenElements: true });
}

export async function scanCode(data) {
  const camera = await screen.findByTestId('camera', {
    includeHiddenElements: true,
  });
  await performAction(() => fireEvent(camera, 'barcodeScanned', { data }));
}

export function emitServerEvent(socket, eventName, payload) {
  return performAction(() => socket.emit(eventName, payload));
}

/** Refuses the connection, as the server does once a session has ended. */
export function refuseSocket(socket) {
  return emitServerEvent(socket, 'connect_error', {
    data: { code: 'unauthenticated' },
  });
}

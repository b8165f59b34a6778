import { setTimeout } from 'node:timers/promises';
import { act, fireEvent, screen } from '@testing-library/react-native';

// The tab view updates its state 32 ms after a switch, which must be inside `act`.
const TAB_TRANSITION_MS = 50;

export async function pressControl(role, name) {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

export async function openTab(name) {
  await pressControl('tab', name);
  await act(() => setTimeout(TAB_TRANSITION_MS));
}

export const pressButton = name => pressControl('button', name);

/** Presses a sheet's button, which can share its name with the one that opened it. */
export async function pressSheetButton(name) {
  await screen.findByRole('button', { name: 'Cancel' });
  const button = screen.getAllByRole('button', { name }).at(-1);
  await act(async () => fireEvent.press(button));
}

export async function typeText(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

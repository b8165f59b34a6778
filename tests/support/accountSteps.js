import { setTimeout } from 'node:timers/promises';
import { act, fireEvent, screen } from '@testing-library/react-native';

// Tabs and sheets set state from a timer after a press, which must be inside `act`.
const TRANSITION_MS = 60;

async function pressElement(element) {
  await act(async () => fireEvent.press(element));
  await act(() => setTimeout(TRANSITION_MS));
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

export async function typeText(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

export async function pressText(text) {
  await pressElement(await screen.findByText(text));
}

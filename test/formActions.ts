import { act, fireEvent, screen } from '@testing-library/react-native';

import { flushPromises } from './flush';

/** Types into the fields with these labels, and waits for their validation. */
export async function fillFields(valuesByLabel: Record<string, string>) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    fireEvent.changeText(screen.getByLabelText(label), value);
    await act(flushPromises);
  }
}

/** Presses the last match, which is the one in a sheet when a sheet is open. */
export async function pressControl(role: string, name: string | RegExp) {
  const controls = await screen.findAllByRole(role, { name });
  fireEvent.press(controls.at(-1)!);
  await act(flushPromises);
}

export function pressButton(name: string | RegExp) {
  return pressControl('button', name);
}

export async function selectOption(fieldLabel: string, optionLabel: string) {
  await pressButton(fieldLabel);
  // An earlier field can show the same text as its value.
  fireEvent.press((await screen.findAllByText(optionLabel)).at(-1)!);
  await act(flushPromises);
}

export async function selectDate(fieldLabel: string, date: string) {
  fireEvent.press(await screen.findByLabelText(fieldLabel));
  fireEvent.changeText(await screen.findByLabelText('Date picker'), date);
  await act(flushPromises);
}

import { act, fireEvent, screen } from '@testing-library/react-native';
import { flushPromises } from './testStore';

/** Types into the fields with these labels, and waits for their validation. */
export async function fillFields(valuesByLabel: Record<string, string>) {
  for (const [label, value] of Object.entries(valuesByLabel)) {
    fireEvent.changeText(screen.getByLabelText(label), value);
    await act(flushPromises);
  }
}

/** Presses the last match, which is the one in a sheet when a sheet is open. */
export async function pressButton(name: string | RegExp) {
  const buttons = await screen.findAllByRole('button', { name });
  fireEvent.press(buttons.at(-1)!);
  await act(flushPromises);
}

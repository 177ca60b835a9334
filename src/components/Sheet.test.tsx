import { act, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { AccessibilityInfo, BackHandler, Platform } from 'react-native';
import { object, string } from 'yup';

import { fillFields, pressButton } from '../../test/formActions';
import { renderScreen } from '../../test/render';
import { Button } from './Button';
import { TextField } from './form/TextField';
import { FormSheet } from './FormSheet';
import { Sheet } from './Sheet';

function StackedSheets() {
  const [openCount, setOpenCount] = useState(0);
  return (
    <>
      <Button label="Open first" onPress={() => setOpenCount(1)} />
      <Sheet visible={openCount >= 1} title="First" onClose={() => setOpenCount(0)}>
        <Button label="Open second" onPress={() => setOpenCount(2)} />
      </Sheet>
      <Sheet visible={openCount === 2} title="Second" onClose={() => setOpenCount(1)} />
    </>
  );
}

function NoteForm() {
  const [visible, setVisible] = useState(true);
  return (
    <FormSheet
      visible={visible}
      onClose={() => setVisible(false)}
      title="Add a note"
      submitLabel="Save"
      initialValues={{ note: '' }}
      validationSchema={object({ note: string().required('Enter a note.') })}
      onSubmit={() => setVisible(false)}
    >
      <TextField name="note" label="Note" />
    </FormSheet>
  );
}

async function openBothSheets() {
  await renderScreen(StackedSheets);
  await pressButton('Open first');
  await pressButton('Open second');
}

afterEach(() => jest.restoreAllMocks());

describe('Sheet', () => {
  it('exposes only the top sheet to a screen reader', async () => {
    await openBothSheets();

    expect(screen.getByText('Second')).toBeVisible();
    expect(screen.queryByText('First')).toBeNull();
    expect(screen.queryByText('Open first')).toBeNull();
  });

  it('moves the screen reader to its title', async () => {
    const { device } = await renderScreen(StackedSheets);

    await pressButton('Open first');

    await waitFor(() => expect(device.moveScreenReaderFocus).toHaveBeenCalled());
    expect(device.moveScreenReaderFocus.mock.lastCall[0].props.children).toBe('First');
  });

  it('returns the screen reader to the button that opened it', async () => {
    const { device } = await renderScreen(StackedSheets);
    await pressButton('Open first');

    await pressButton('Close');

    await waitFor(() =>
      expect(device.moveScreenReaderFocus.mock.lastCall?.[0].props.accessibilityLabel).toBe(
        'Open first',
      ),
    );
  });

  it('returns to the sheet underneath when the top one closes', async () => {
    await openBothSheets();

    await pressButton('Close');

    expect(screen.getByText('First')).toBeVisible();
  });

  it('closes only the top sheet with the Android back button', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    await openBothSheets();
    const [, lastListener] = addListener.mock.lastCall!;

    act(() => void lastListener({} as never));

    expect(screen.getByText('First')).toBeVisible();
  });
});

describe('FormSheet', () => {
  it('shows an error under the invalid field', async () => {
    await renderScreen(NoteForm);

    await pressButton('Save');

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a note.');
  });

  it('announces a field error to VoiceOver', async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    const announce = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions).mockClear();
    await renderScreen(NoteForm);

    await pressButton('Save');

    expect(announce.mock.calls).toEqual([['Enter a note.', { queue: true }]]);
  });

  it('closes without a question when nothing was edited', async () => {
    await renderScreen(NoteForm);

    await pressButton('Close');

    expect(screen.queryByRole('heading')).toBeNull();
  });

  it('keeps the typed text when the user declines to discard it', async () => {
    await renderScreen(NoteForm);
    await fillFields({ Note: 'Call back' });

    await pressButton('Close');
    await pressButton('Keep editing');

    expect(screen.getByLabelText('Note')).toHaveDisplayValue('Call back');
  });

  it('closes when the user discards the edits', async () => {
    await renderScreen(NoteForm);
    await fillFields({ Note: 'Call back' });

    await pressButton('Close');
    await pressButton('Discard');

    expect(screen.queryByRole('heading')).toBeNull();
  });
});

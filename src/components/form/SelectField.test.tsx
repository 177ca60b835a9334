import { fireEvent, screen } from '@testing-library/react-native';
import { Formik } from 'formik';
import { KeyboardController } from 'react-native-keyboard-controller';

import { createDeferred } from '../../../test/deferred';
import { actAndFlush } from '../../../test/flush';
import { pressButton } from '../../../test/formActions';
import { renderScreen } from '../../../test/render';
import { SelectField } from './SelectField';

const OPTIONS = [
  { value: null, label: 'Nobody' },
  { value: 'maya', label: 'Maya Chen' },
];

function AssigneeForm() {
  return (
    <Formik initialValues={{ assignee: null }} onSubmit={jest.fn()}>
      <SelectField name="assignee" label="Assignee" options={OPTIONS} />
    </Formik>
  );
}

function getField() {
  return screen.getByRole('button', { name: 'Assignee' });
}

it('announces the selected option as its value', async () => {
  await renderScreen(AssigneeForm);

  expect(getField()).toHaveAccessibilityValue({ text: 'Nobody' });
});

it('takes the option pressed in its menu', async () => {
  await renderScreen(AssigneeForm);

  await pressButton('Assignee');
  await actAndFlush(() => fireEvent.press(screen.getByText('Maya Chen')));

  expect(getField()).toHaveAccessibilityValue({ text: 'Maya Chen' });
});

it('opens its menu only after the keyboard has closed', async () => {
  const keyboardClosed = createDeferred();
  jest.mocked(KeyboardController.dismiss).mockReturnValueOnce(keyboardClosed.promise);
  await renderScreen(AssigneeForm);

  await pressButton('Assignee');
  expect(screen.queryByText('Maya Chen')).toBeNull();
  await actAndFlush(keyboardClosed.resolve);

  expect(screen.getByText('Maya Chen')).toBeOnTheScreen();
});

it.each(['accessibilityTap', 'accessibilityAction'])(
  'offers radio buttons after a screen reader’s %s',
  async (eventName) => {
    await renderScreen(AssigneeForm);

    await actAndFlush(() => fireEvent(getField(), eventName));
    await actAndFlush(() => fireEvent.press(screen.getByRole('radio', { name: 'Maya Chen' })));

    expect(getField()).toHaveAccessibilityValue({ text: 'Maya Chen' });
  },
);

import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { createDeferred } from '../../test/deferred';
import { Button } from './Button';

it('ignores a second press while the first is running', () => {
  const onPress = jest.fn(() => createDeferred().promise);
  render(<Button label="Save" onPress={onPress} />);
  const button = screen.getByRole('button', { name: 'Save' });

  act(() => {
    fireEvent.press(button);
    fireEvent.press(button);
  });

  expect(onPress).toHaveBeenCalledTimes(1);
});

it('is busy until the returned promise settles', async () => {
  const deferred = createDeferred();
  render(<Button label="Save" onPress={() => deferred.promise} />);

  fireEvent.press(screen.getByRole('button'));
  expect(screen.getByRole('button')).toBeBusy();
  await act(async () => deferred.resolve());

  expect(screen.getByRole('button')).not.toBeBusy();
});

it('is disabled by a reason, and shows it', () => {
  render(<Button label="Save" disabledReason="You’re offline." onPress={jest.fn()} />);

  expect(screen.getByRole('button')).toBeDisabled();
  expect(screen.getByText('You’re offline.')).toBeVisible();
});

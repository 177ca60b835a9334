import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { DebouncedSearchField } from './DebouncedSearchField';
import { DEBOUNCE_DELAY_MS } from './useDebouncedValue';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function typeKeys(...texts: string[]) {
  const onChangeText = jest.fn();
  render(<DebouncedSearchField placeholder="Search" value="" onChangeText={onChangeText} />);
  for (const text of texts) fireEvent.changeText(screen.getByLabelText('Search'), text);
  return onChangeText;
}

it('shows a typed key at once', () => {
  typeKeys('h');

  expect(screen.getByLabelText('Search')).toHaveDisplayValue('h');
});

it('reports the text once, when typing pauses', () => {
  const onChangeText = typeKeys('h', 'ha', 'har');

  act(() => jest.advanceTimersByTime(DEBOUNCE_DELAY_MS));

  expect(onChangeText.mock.calls).toEqual([['har']]);
});

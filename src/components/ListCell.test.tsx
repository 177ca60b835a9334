import { render, screen } from '@testing-library/react-native';

import { ListCell } from './ListCell';

const event = { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 60 } } };

function renderCell(onLayout: () => void) {
  render(<ListCell testID="cell" onLayout={onLayout} />);
  return screen.getByTestId('cell').props.onLayout;
}

it('gives a late layout event to the handler of the current index', () => {
  const [previousHandler, currentHandler] = [jest.fn(), jest.fn()];
  const emitLayout = renderCell(previousHandler);
  screen.rerender(<ListCell testID="cell" onLayout={currentHandler} />);

  emitLayout(event);

  expect(previousHandler).not.toHaveBeenCalled();
  expect(currentHandler).toHaveBeenCalledWith(event);
});

it('ignores a layout event that arrives after the cell is removed', () => {
  const handler = jest.fn();
  const emitLayout = renderCell(handler);
  screen.unmount();

  emitLayout(event);

  expect(handler).not.toHaveBeenCalled();
});

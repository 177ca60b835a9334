import { render, screen } from '@testing-library/react-native';

import { Avatar } from './Avatar';

it.each([
  ['Maya Chen', 'MC'],
  ['Okafor & Chen CPAs', 'OC'],
  ['Aaron and Beth Lindqvist', 'AB'],
  ['élan', 'É'],
])('abbreviates %s as %s', (name, expected) => {
  render(<Avatar name={name} />);

  expect(screen.getByText(expected, { includeHiddenElements: true })).toBeOnTheScreen();
});

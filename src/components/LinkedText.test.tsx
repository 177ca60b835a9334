import { fireEvent, render, screen } from '@testing-library/react-native';
import { openURL } from 'expo-linking';

import { LinkedText } from './LinkedText';
import { Text } from './Text';

jest.mock('expo-linking', () => ({ openURL: jest.fn(async () => true) }));

function renderText(text: string) {
  render(
    <Text>
      <LinkedText text={text} />
    </Text>,
  );
}

it.each([
  ['Upload it to https://files.example.com/a?b=1&c=2.', 'https://files.example.com/a?b=1&c=2'],
  ['The form (http://example.com/w9.pdf), please', 'http://example.com/w9.pdf'],
  ['In https://example.com/Tax%20(2026).', 'https://example.com/Tax%20(2026)'],
  ['Https://example.com/Folder\nThanks', 'https://example.com/Folder'],
])('opens the web address in %j', (text, expectedUrl) => {
  renderText(text);

  fireEvent.press(screen.getByRole('link'));

  expect(openURL).toHaveBeenLastCalledWith(expectedUrl);
});

it.each(['I sent statements.zip', 'tickbook://jobs/1', 'javascript:void(0)', 'https://'])(
  'leaves %j as text',
  (text) => {
    renderText(text);

    expect(screen.queryByRole('link')).toBeNull();
  },
);

import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { CrashBoundary } from './CrashBoundary';

const error = new Error('Render failed');

function renderFailingContent() {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const Content = jest.fn().mockImplementation(() => {
    throw error;
  });
  const reportCrash = jest.fn();
  render(
    <CrashBoundary crashReporter={{ reportCrash }}>
      <Content />
    </CrashBoundary>,
  );
  return { Content, reportCrash };
}

afterEach(() => jest.restoreAllMocks());

it('reports a render error', () => {
  const { reportCrash } = renderFailingContent();

  expect(reportCrash).toHaveBeenCalledWith(error);
});

it('renders its children again on Start again', () => {
  const { Content } = renderFailingContent();
  Content.mockImplementation(() => <Text>Recovered</Text>);

  fireEvent.press(screen.getByRole('button', { name: 'Start again' }));

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});

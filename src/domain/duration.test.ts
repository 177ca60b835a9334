import { formatDuration, formatElapsedTime, formatHours, parseDuration } from './duration';

it.each([
  [135, '2.3'],
  [15, '0.3'],
  [9, '0.2'],
  [2, '0.0'],
  [597, '10.0'],
])('rounds %i minutes half up to %s hours', (minutes, expected) => {
  expect(formatHours(minutes)).toBe(expected);
});

it.each([
  [45, '45m'],
  [120, '2h'],
  [90, '1h 30m'],
])('formats %i minutes as %s', (minutes, expected) => {
  expect(formatDuration(minutes)).toBe(expected);
});

it('formats elapsed seconds as a clock', () => {
  expect(formatElapsedTime(3725.9)).toBe('1:02:05');
});

it.each(['90', '90 min', '1:30', '1h 30m', '1H30', '1.5h', '1,5', ' 1.5 hours '])(
  'reads %j as 90 minutes',
  (text) => {
    expect(parseDuration(text)).toBe(90);
  },
);

it.each(['', 'soon', '-5', '1:75', '1.5m', '1,000h'])('reads no duration in %j', (text) => {
  expect(parseDuration(text)).toBeNull();
});

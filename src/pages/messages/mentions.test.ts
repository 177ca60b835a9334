import { completeMention, findPartialMention, splitMentions } from './mentions';

it.each([
  ['Ask @', ''],
  ['@Maya C', 'Maya C'],
  ['office@example', undefined],
  ['@Maya\nNext line', undefined],
])('finds the partial mention in %j', (text, expected) => {
  expect(findPartialMention(text, text.length)).toBe(expected);
});

it('completes a mention in the middle of the text', () => {
  expect(completeMention('Ask @ma today', 7, 'Maya Chen')).toEqual({
    text: 'Ask @Maya Chen today',
    cursor: 15,
  });
});

it('splits at the longest whole name', () => {
  expect(splitMentions('@sam patel and @Samantha', ['Sam', 'Sam Patel', '(Jr'])).toEqual([
    '',
    '@sam patel',
    ' and @Samantha',
  ]);
});

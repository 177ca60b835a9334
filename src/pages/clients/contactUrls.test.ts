import { buildEmailUrl, buildPhoneUrl } from './contactUrls';

it.each([
  ['(555) 010-0142', 'tel:5550100142'],
  ['+44 20 7946 0958', 'tel:+442079460958'],
  ['555-010-0142 ext. 12', 'tel:5550100142,12'],
  ['Cell 555-010-0142 or 555-010-0143', 'tel:5550100142'],
  ['ask Jo', null],
])('dials %s as %s', (phone, expected) => {
  expect(buildPhoneUrl(phone)).toBe(expected);
});

it('encodes the characters of an address that would start a mailto query', () => {
  expect(buildEmailUrl('a?b@example.com')).toBe('mailto:a%3Fb@example.com');
});

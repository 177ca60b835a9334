import {
  createLongTextSchema,
  createShortTextSchema,
  emailAddressSchema,
  newPasswordSchema,
  optionalEmailAddressSchema,
} from './fieldRules';
import { FULL_TAX_ID_MESSAGE } from './taxId';

it.each(['Tax#2024&ok"<', 'a+b=c%20d&e', 'secret12 ', '🔑'.repeat(128)])(
  'accepts the password %j unchanged',
  (password) => {
    expect(newPasswordSchema.validateSync(password)).toBe(password);
  },
);

it('counts a password of four emoji as too short', () => {
  expect(() => newPasswordSchema.validateSync('🔑🔑🔑🔑')).toThrow('Use at least 8 characters.');
});

it('rejects a password with a control character', () => {
  expect(newPasswordSchema.isValidSync('secret12\t')).toBe(false);
});

it('accepts an email address with a trailing space', () => {
  expect(emailAddressSchema.validateSync('Owner@Firm.example ')).toBe('Owner@Firm.example');
});

it('accepts an empty optional email address', () => {
  expect(optionalEmailAddressSchema.isValidSync('')).toBe(true);
});

it('rejects an email address without a top-level domain', () => {
  expect(optionalEmailAddressSchema.isValidSync('owner@firm')).toBe(false);
});

it('treats text of only spaces as missing', () => {
  expect(() => createShortTextSchema('Enter a name.').validateSync('  ')).toThrow('Enter a name.');
});

it('limits text in code points', () => {
  expect(createLongTextSchema('Required').isValidSync('🙂'.repeat(4000))).toBe(true);
  expect(createLongTextSchema('Required').isValidSync('a'.repeat(4001))).toBe(false);
});

it.each([
  '123-45-6789',
  'EIN 12-3456789.',
  'ssn: 123456789',
  'Her ITIN is 912 70 1234',
  '123–45–6789',
])('rejects the full tax ID in %j', (text) => {
  expect(() => createLongTextSchema('Required').validateSync(text)).toThrow(FULL_TAX_ID_MESSAGE);
});

it.each(['SSN ending 6789', 'Call 312-555-0142', 'Invoice 123456789', 'Due 2027-04-15'])(
  'accepts %j',
  (text) => {
    expect(createLongTextSchema('Required').isValidSync(text)).toBe(true);
  },
);

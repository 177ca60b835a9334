/** Form rules that repeat the server's field types, so that a refusal shows before a write. */
import { string, type StringSchema } from 'yup';

import { formatNumber } from './number';
import { containsFullTaxId, FULL_TAX_ID_MESSAGE } from './taxId';

export const SHORT_TEXT_MAX_LENGTH = 200;
export const LONG_TEXT_MAX_LENGTH = 4000;
const OPTIONAL_TEXT_MAX_LENGTH = 1000;
const PASSWORD_MIN_LENGTH = 8;
const PASSWORD_MAX_LENGTH = 128;

export const CONTROL_CHARACTER_MESSAGE = 'Remove the hidden characters from this text.';
const SHORT_PASSWORD_MESSAGE = `Use at least ${PASSWORD_MIN_LENGTH} characters.`;
const INVALID_EMAIL_MESSAGE = 'Enter an email address like name@example.com.';

// Text may hold tab, line feed and carriage return; a password holds no control character.
const TEXT_CONTROL_CHARACTER_PATTERN = /[\x00-\x08\x0b\x0c\x0e-\x1f\x7f]/;
const PASSWORD_CONTROL_CHARACTER_PATTERN = /[\x00-\x1f\x7f-\x9f]/;
const EMAIL_PATTERN = /^[^\s@]+@[^\s@.]+(\.[^\s@.]+)+$/;

/** The server counts code points; `text.length` counts an emoji twice. */
export function countCodePoints(text: string): number {
  return Array.from(text).length;
}

export function createOptionalTextSchema(maxLength = OPTIONAL_TEXT_MAX_LENGTH): StringSchema {
  return string()
    .trim()
    .test(
      'maxLength',
      `Use at most ${formatNumber(maxLength)} characters.`,
      (text = '') => countCodePoints(text) <= maxLength,
    )
    .test(
      'printable',
      CONTROL_CHARACTER_MESSAGE,
      (text = '') => !TEXT_CONTROL_CHARACTER_PATTERN.test(text),
    )
    .test('noTaxId', FULL_TAX_ID_MESSAGE, (text = '') => !containsFullTaxId(text));
}

export function createShortTextSchema(requiredMessage: string): StringSchema<string> {
  return createOptionalTextSchema(SHORT_TEXT_MAX_LENGTH).required(requiredMessage);
}

export function createLongTextSchema(requiredMessage: string): StringSchema<string> {
  return createOptionalTextSchema(LONG_TEXT_MAX_LENGTH).required(requiredMessage);
}

export const optionalEmailAddressSchema = createOptionalTextSchema(254).matches(EMAIL_PATTERN, {
  message: INVALID_EMAIL_MESSAGE,
  excludeEmptyString: true,
});

export const emailAddressSchema = optionalEmailAddressSchema.required('Enter an email address.');

export const newPasswordSchema = string()
  .required(SHORT_PASSWORD_MESSAGE)
  .test(
    'minLength',
    SHORT_PASSWORD_MESSAGE,
    (text = '') => countCodePoints(text) >= PASSWORD_MIN_LENGTH,
  )
  .test(
    'maxLength',
    `Use at most ${PASSWORD_MAX_LENGTH} characters.`,
    (text = '') => countCodePoints(text) <= PASSWORD_MAX_LENGTH,
  )
  .test(
    'printable',
    CONTROL_CHARACTER_MESSAGE,
    (text = '') => !PASSWORD_CONTROL_CHARACTER_PATTERN.test(text),
  );

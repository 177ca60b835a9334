import { CONTROL_CHARACTER_MESSAGE } from '../../domain/fieldRules';
import { FULL_TAX_ID_MESSAGE } from '../../domain/taxId';

export const generalWording: Record<string, string> = {
  no_response: 'Can’t reach the server. Check your connection and try again.',
  unavailable: 'The server is busy. Try again in a moment.',
  internal_error: 'The server ran into a problem. Try again in a moment.',
  rate_limited: 'Too many attempts. Wait a few minutes and try again.',
  not_found: 'Not found. It may have been deleted.',
  invalid_input: 'Some of this isn’t valid. Check it and try again.',
  storage_failed: 'This phone couldn’t store the change. Free up some space and try again.',
  dependency_not_saved: 'It belongs to something else that wasn’t saved.',

  full_tax_id: FULL_TAX_ID_MESSAGE,
  control_character: CONTROL_CHARACTER_MESSAGE,
  missing: 'This is required.',
  string_too_short: 'This is too short.',
  string_too_long: 'This is too long.',
  greater_than_equal: 'This is below the allowed range.',
  less_than_equal: 'This is above the allowed range.',
};

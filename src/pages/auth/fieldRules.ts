import { string, type StringSchema } from 'yup';
import { shortText } from '../../domain/fieldRules';

export function enteredPassword(): StringSchema<string> {
  return string().required('Enter your password.');
}

export function enteredCode(): StringSchema<string> {
  return string().trim().required('Enter the code.');
}

export function memberName(): StringSchema<string> {
  return shortText('Enter your name.');
}

import { string } from 'yup';

import { createShortTextSchema } from '../../domain/fieldRules';

export const enteredPasswordSchema = string().required('Enter your password.');

export const enteredCodeSchema = string().trim().required('Enter the code.');

export const memberNameSchema = createShortTextSchema('Enter your name.');

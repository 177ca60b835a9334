import { object, string } from 'yup';

import { durationSchema } from '../../components/form/durationSchema';
import { createOptionalTextSchema } from '../../domain/fieldRules';

export const MAX_ENTRY_MINUTES = 1440;

export interface TimeEntryValues {
  minutes: number;
  date: string;
  note: string;
}

export const timeEntrySchema = object({
  minutes: durationSchema
    .required('Enter the time you worked.')
    .max(MAX_ENTRY_MINUTES, 'One entry holds at most 24 hours.'),
  date: string().required('Choose a date.'),
  note: createOptionalTextSchema(),
});

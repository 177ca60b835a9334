import { object, string } from 'yup';

import type { Client } from '../../api/types';
import {
  createOptionalTextSchema,
  createShortTextSchema,
  optionalEmailAddressSchema,
  SHORT_TEXT_MAX_LENGTH,
} from '../../domain/fieldRules';
import { CALENDAR_YEAR_END_MONTH } from '../../domain/taxPeriods';

export interface ClientFormValues {
  name: string;
  kind: Client['kind'];
  taxIdLast4: string;
  email: string;
  phone: string;
  fiscalYearEndMonth: number;
}

type ClientDetails = Pick<Client, keyof ClientFormValues>;

export const clientFormSchema = object({
  name: createShortTextSchema('Enter the client’s name.'),
  taxIdLast4: string()
    .trim()
    .matches(/^\d{4}$/, { message: 'Enter only the last 4 digits.', excludeEmptyString: true }),
  email: optionalEmailAddressSchema,
  phone: createOptionalTextSchema(SHORT_TEXT_MAX_LENGTH),
});

export function createClientFormValues(client: Partial<ClientDetails> = {}): ClientFormValues {
  return {
    name: client.name ?? '',
    kind: client.kind ?? 'individual',
    taxIdLast4: client.taxIdLast4 ?? '',
    email: client.email ?? '',
    phone: client.phone ?? '',
    fiscalYearEndMonth: client.fiscalYearEndMonth ?? CALENDAR_YEAR_END_MONTH,
  };
}

export function toClientDetails(values: ClientFormValues): ClientDetails {
  return {
    ...values,
    name: values.name.trim(),
    taxIdLast4: values.taxIdLast4.trim() || null,
    email: values.email.trim().toLowerCase() || null,
    phone: values.phone.trim() || null,
  };
}

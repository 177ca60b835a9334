import type { ReactElement } from 'react';
import { object, string } from 'yup';
import { Card } from '../../components/Card';
import { TextField } from '../../components/form/TextField';
import { Buildings } from '../../components/icons';
import { createShortTextSchema } from '../../domain/fieldRules';
import { TimeZoneField } from './TimeZoneField';

export const firmSchema = object({
  name: createShortTextSchema('Enter the firm’s name.'),
  timeZone: string().required('Choose a time zone.'),
});

export function FirmFields(): ReactElement {
  return (
    <Card variant="summary">
      <TextField
        name="name"
        label="Firm name"
        icon={Buildings}
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
      />
      <TimeZoneField name="timeZone" />
    </Card>
  );
}

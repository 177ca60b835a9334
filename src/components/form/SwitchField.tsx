import type { ReactElement } from 'react';

import { Row } from '../Row';
import { Switch } from '../Switch';
import type { FormFieldProps } from './Field';
import { useFormField } from './useFormField';

export function SwitchField({ name, label, hint }: FormFieldProps): ReactElement {
  const { value, setValue } = useFormField<boolean>(name);
  return (
    <Row
      title={label}
      subtitle={hint}
      trailing={<Switch label={label} value={value} onValueChange={setValue} />}
    />
  );
}

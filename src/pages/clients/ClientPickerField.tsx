import { type ReactElement, useState } from 'react';

import type { Client } from '../../api/types';
import type { FormFieldProps } from '../../components/form/Field';
import { PickerField } from '../../components/form/PickerField';
import { ClientPickerSheet } from './ClientPickerSheet';

/** `name` is the Formik field whose error is shown. The caller stores the value. */
interface ClientPickerFieldProps extends FormFieldProps {
  value: Pick<Client, 'id' | 'name'> | null;
  onChange(client: Client | null): void;
  /** Offers a row with this title, which calls `onChange(null)`. */
  noneLabel?: string;
}

export function ClientPickerField({
  value,
  onChange,
  noneLabel,
  ...fieldProps
}: ClientPickerFieldProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PickerField
        {...fieldProps}
        valueText={value?.name}
        placeholder="Choose a client"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <ClientPickerSheet
          selectedId={value?.id}
          noneLabel={noneLabel}
          onSelect={(client) => {
            setIsOpen(false);
            onChange(client);
          }}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}

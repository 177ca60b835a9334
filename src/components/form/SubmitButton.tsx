import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';

import { Button, type ButtonProps } from '../Button';

export function SubmitButton(props: Omit<ButtonProps, 'onPress' | 'busy'>): ReactElement {
  const { isSubmitting, setStatus, submitForm } = useFormikContext();
  return (
    <Button
      {...props}
      busy={isSubmitting}
      onPress={() => {
        setStatus(undefined);
        return submitForm();
      }}
    />
  );
}

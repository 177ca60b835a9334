import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';

import { FormError } from './FormError';
import { SubmitButton } from './SubmitButton';
import { Text } from '../Text';

interface FormFooterProps {
  label: string;
  disabledReason?: string;
}

/** The footer of a long form, whose invalid field may be scrolled out of view. */
export function FormFooter({ label, disabledReason }: FormFooterProps): ReactElement {
  const { isValid, submitCount } = useFormikContext();
  return (
    <>
      <FormError />
      {submitCount > 0 && !isValid && (
        <Text variant="caption" color="danger" align="center">
          Check the fields marked in red.
        </Text>
      )}
      <SubmitButton label={label} disabledReason={disabledReason} />
    </>
  );
}

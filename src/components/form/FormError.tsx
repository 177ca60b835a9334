import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';

import { Notice } from '../Notice';

/** Shows Formik's `status`, which holds an error that belongs to no field. */
export function FormError(): ReactElement | null {
  const { status } = useFormikContext();
  return typeof status === 'string' && status !== '' ? (
    <Notice tone="danger" message={status} />
  ) : null;
}

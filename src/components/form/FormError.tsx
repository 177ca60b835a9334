import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';

import { Notice } from '../Notice';
import { useErrorAnnouncement } from './useErrorAnnouncement';

/** Shows Formik's `status`, which holds an error that belongs to no field. */
export function FormError(): ReactElement | null {
  const { status } = useFormikContext();
  const message = typeof status === 'string' ? status : undefined;
  useErrorAnnouncement(message);
  return message ? <Notice tone="danger" message={message} /> : null;
}

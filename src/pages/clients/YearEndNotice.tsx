import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';

import { Notice } from '../../components/Notice';
import type { ClientFormValues } from './clientFormValues';

/** Says what saving a changed fiscal year end does to the client's open jobs. */
export function YearEndNotice(): ReactElement | null {
  const { values, initialValues } = useFormikContext<ClientFormValues>();
  if (values.fiscalYearEndMonth === initialValues.fiscalYearEndMonth) return null;
  return (
    <Notice
      title="Due dates will move"
      message="Open returns that are due on their federal deadline move to the new one. Dates that you picked stay."
    />
  );
}

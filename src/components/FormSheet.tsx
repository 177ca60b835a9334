import { Formik, type FormikConfig, type FormikProps, type FormikValues } from 'formik';
import type { ReactElement, ReactNode } from 'react';

import { FormError } from './form/FormError';
import { SubmitButton } from './form/SubmitButton';
import { Sheet } from './Sheet';

interface FormSheetProps<Values> extends Pick<
  FormikConfig<Values>,
  'initialValues' | 'validationSchema' | 'validate' | 'onSubmit'
> {
  visible: boolean;
  onClose(): void;
  title: string;
  subtitle?: string;
  submitLabel: string;
  disabledReason?: string;
  children: ReactNode | ((formik: FormikProps<Values>) => ReactNode);
}

/**
 * A form in a sheet. It starts from `initialValues` each time it opens. It cannot be dismissed
 * while it submits: the write can no longer be discarded, and a refusal has to show in the form.
 */
export function FormSheet<Values extends FormikValues>({
  visible,
  onClose,
  title,
  subtitle,
  submitLabel,
  disabledReason,
  children,
  ...formikConfig
}: FormSheetProps<Values>): ReactElement | null {
  if (!visible) return null;
  return (
    <Formik {...formikConfig}>
      {(formik) => (
        <Sheet
          visible
          onClose={() => {
            if (!formik.isSubmitting) onClose();
          }}
          title={title}
          subtitle={subtitle}
          hasUnsavedChanges={formik.dirty && !formik.isSubmitting}
          footer={
            <>
              <FormError />
              <SubmitButton label={submitLabel} disabledReason={disabledReason} />
            </>
          }
        >
          {typeof children === 'function' ? children(formik) : children}
        </Sheet>
      )}
    </Formik>
  );
}

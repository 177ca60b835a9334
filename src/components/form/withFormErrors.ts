import type { FormikHelpers } from 'formik';
import { applyFormError } from '../../api/errorWording';

type SubmitHandler<Values> = (values: Values, form: FormikHelpers<Values>) => Promise<void>;

/** Wraps a form's `onSubmit`, so that an error that it throws shows in the form. */
export function withFormErrors<Values>(submit: SubmitHandler<Values>): SubmitHandler<Values> {
  return async (values, form) => {
    form.setStatus(undefined);
    try {
      await submit(values, form);
    } catch (error) {
      applyFormError(error, form);
    }
  };
}

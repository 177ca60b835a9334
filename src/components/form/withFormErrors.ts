import type { FormikHelpers } from 'formik';
import { applyFormError, describeError } from '../../api/errorWording';
import { showErrorToast } from '../toast';

type SubmitHandler<Values> = (values: Values, form: FormikHelpers<Values>) => Promise<void>;

/**
 * Wraps a form's `onSubmit`, so that an error that it throws shows in the form, or in a toast
 * once `isFormShown` returns false.
 */
export function withFormErrors<Values>(
  submit: SubmitHandler<Values>,
  isFormShown: () => boolean = () => true,
): SubmitHandler<Values> {
  return async (values, form) => {
    form.setStatus(undefined);
    try {
      await submit(values, form);
    } catch (error) {
      applyFormError(error, form);
      if (!isFormShown()) showErrorToast(`Not saved. ${describeError(error)}`);
    }
  };
}

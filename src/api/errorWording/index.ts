import { getIn, setIn, type FormikHelpers } from 'formik';

import { isApiError } from '../apiError';
import { accountsWording } from './accounts';
import { clientsWording } from './clients';
import { generalWording } from './general';
import { jobsWording } from './jobs';
import { messagesWording } from './messages';
import { planningWording } from './planning';
import { timeWording } from './time';

const WORDING_BY_CODE: Record<string, string> = {
  ...generalWording,
  ...accountsWording,
  ...clientsWording,
  ...jobsWording,
  ...messagesWording,
  ...planningWording,
  ...timeWording,
};

const UNKNOWN_ERROR_WORDING = 'Something went wrong. Try again.';
const UNKNOWN_FIELD_ERROR_WORDING = 'This isn’t valid.';

export function describeErrorCode(code: string): string {
  return WORDING_BY_CODE[code] ?? UNKNOWN_ERROR_WORDING;
}

/** Returns the sentence to show for `error`, preferring the code of its first field error. */
export function describeError(error: unknown): string {
  if (!isApiError(error)) return UNKNOWN_ERROR_WORDING;
  return WORDING_BY_CODE[error.fieldErrors[0]?.code ?? ''] ?? describeErrorCode(error.code);
}

/** Shows `error` under the form's fields that it names, or else as the form's `status`. */
export function applyFormError<Values>(
  error: unknown,
  form: Pick<FormikHelpers<Values>, 'setFormikState'>,
): void {
  form.setFormikState((state) => {
    const fieldErrors = (isApiError(error) ? error.fieldErrors : []).filter(
      ({ field }) => field !== '' && getIn(state.values, field) !== undefined,
    );
    let { errors, touched } = state;
    for (const { field, code } of fieldErrors) {
      errors = setIn(errors, field, WORDING_BY_CODE[code] ?? UNKNOWN_FIELD_ERROR_WORDING);
      touched = setIn(touched, field, true);
    }
    const status = fieldErrors.length === 0 ? describeError(error) : undefined;
    return { ...state, errors, touched, status };
  });
}

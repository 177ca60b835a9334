import { act, renderHook } from '@testing-library/react-native';
import { useFormik } from 'formik';

import { FULL_TAX_ID_MESSAGE } from '../../domain/taxId';
import { createApiError } from '../apiError';
import { applyFormError, describeError } from '.';

function applyErrorAtField(field: string) {
  const { result } = renderHook(() =>
    useFormik({ initialValues: { owner: { name: '' } }, onSubmit: jest.fn() }),
  );
  const error = {
    ...createApiError(422, 'invalid_input', ''),
    fieldErrors: [{ field, code: 'full_tax_id', message: '' }],
  };
  act(() => applyFormError(error, result.current));
  return result.current;
}

it('shows a field error under the field that it names', () => {
  expect(applyErrorAtField('owner.name')).toMatchObject({
    errors: { owner: { name: FULL_TAX_ID_MESSAGE } },
    touched: { owner: { name: true } },
    status: undefined,
  });
});

it('shows an error for a field that the form lacks as the form message', () => {
  expect(applyErrorAtField('title').status).toBe(FULL_TAX_ID_MESSAGE);
});

it("never shows the server's technical message", () => {
  expect(describeError(createApiError(409, 'unknown_code', 'jobId is locked'))).toBe(
    'Something went wrong. Try again.',
  );
});

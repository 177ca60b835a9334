import { useFormikContext } from 'formik';
import type { ReactElement } from 'react';

import { EmailField } from '../../components/form/EmailField';
import { Field } from '../../components/form/Field';
import { SelectField } from '../../components/form/SelectField';
import { TextField } from '../../components/form/TextField';
import { useNextField } from '../../components/form/useNextField';
import { Call } from '../../components/icons';
import { SegmentedControl } from '../../components/SegmentedControl';
import { CALENDAR_YEAR_END_MONTH } from '../../domain/taxPeriods';
import type { ClientFormValues } from './clientFormValues';
import { CLIENT_KIND_LABELS, MONTH_OPTIONS } from './describeClient';

const KIND_OPTIONS = (['individual', 'business'] as const).map((value) => ({
  value,
  label: CLIENT_KIND_LABELS[value],
}));

export function ClientIdentityFields({ autoFocus = false }: { autoFocus?: boolean }): ReactElement {
  const { values, initialValues, setValues } = useFormikContext<ClientFormValues>();
  const [taxIdRef, focusTaxIdProps] = useNextField();
  const isBusiness = values.kind === 'business';

  function changeKind(kind: ClientFormValues['kind']): void {
    // A year end that was chosen for a business must not move an individual's deadlines.
    const defaultMonth =
      kind === initialValues.kind ? initialValues.fiscalYearEndMonth : CALENDAR_YEAR_END_MONTH;
    if (kind !== values.kind) void setValues({ ...values, kind, fiscalYearEndMonth: defaultMonth });
  }

  return (
    <>
      <Field label="Type">
        <SegmentedControl
          label="Type"
          variant="filled"
          options={KIND_OPTIONS}
          value={values.kind}
          onChange={changeKind}
        />
      </Field>
      <TextField
        name="name"
        label="Name"
        placeholder={isBusiness ? 'Business name' : 'First and last name'}
        autoFocus={autoFocus}
        autoCapitalize="words"
        autoCorrect={false}
        autoComplete="off"
        {...focusTaxIdProps}
      />
      <TextField
        ref={taxIdRef}
        name="taxIdLast4"
        label="Tax ID, last 4"
        hint={`The full ${isBusiness ? 'EIN' : 'SSN'} is never stored.`}
        keyboardType="number-pad"
        autoComplete="off"
      />
      {(isBusiness || values.fiscalYearEndMonth !== CALENDAR_YEAR_END_MONTH) && (
        <SelectField
          name="fiscalYearEndMonth"
          label="Fiscal year end"
          hint="Sets the federal deadlines of this client’s returns."
          options={MONTH_OPTIONS}
        />
      )}
    </>
  );
}

export function ClientContactFields(): ReactElement {
  const [phoneRef, focusPhoneProps] = useNextField();
  return (
    <>
      <EmailField name="email" label="Email" autoComplete="off" {...focusPhoneProps} />
      <TextField
        ref={phoneRef}
        name="phone"
        label="Phone"
        icon={Call}
        keyboardType="phone-pad"
        autoComplete="off"
        returnKeyType="done"
      />
    </>
  );
}

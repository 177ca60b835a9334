import { Formik } from 'formik';
import { useState, type ReactElement } from 'react';
import { object } from 'yup';
import type { Schemas } from '../../api/types';
import { Card } from '../../components/Card';
import { DiscardGuard } from '../../components/form/DiscardGuard';
import { EmailField } from '../../components/form/EmailField';
import { FormFooter } from '../../components/form/FormFooter';
import { useNextField } from '../../components/form/useNextField';
import { withFormErrors } from '../../components/form/withFormErrors';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { emailAddressSchema, newPasswordSchema } from '../../domain/fieldRules';
import { startSession } from '../../offline/sessionLifecycle';
import { useAppDispatch } from '../../redux/hooks';
import { useCreateFirmMutation } from '../../services/firm';
import { memberNameSchema } from './fieldRules';
import { FirmFields, firmSchema } from './FirmFields';
import { NameField } from './NameField';
import { NewPasswordField } from './NewPasswordField';

const createFirmSchema = firmSchema.shape({
  owner: object({
    displayName: memberNameSchema,
    email: emailAddressSchema,
    password: newPasswordSchema,
  }),
});

function createInitialValues(): Schemas['FirmCreate'] {
  return {
    name: '',
    timeZone: new Intl.DateTimeFormat().resolvedOptions().timeZone,
    owner: { displayName: '', email: '', password: '' },
  };
}

export function CreateFirmScreen(): ReactElement {
  const dispatch = useAppDispatch();
  const [createFirm] = useCreateFirmMutation();
  const [initialValues] = useState(createInitialValues);
  const [emailRef, focusEmailProps] = useNextField();
  const [passwordRef, focusPasswordProps] = useNextField();
  return (
    <Formik
      initialValues={initialValues}
      validationSchema={createFirmSchema}
      onSubmit={withFormErrors(async (values) => {
        await dispatch(startSession(await createFirm(values).unwrap()));
      })}
    >
      <Screen
        title="Create firm"
        subtitle="You’ll be its first admin"
        footer={<FormFooter label="Create firm" />}
      >
        <FirmFields />
        <SectionHeader title="Your sign-in" />
        <Card variant="summary">
          <NameField name="owner.displayName" {...focusEmailProps} />
          <EmailField
            ref={emailRef}
            name="owner.email"
            label="Email"
            autoComplete="username"
            {...focusPasswordProps}
          />
          <NewPasswordField ref={passwordRef} name="owner.password" label="Password" />
        </Card>
        <DiscardGuard />
      </Screen>
    </Formik>
  );
}

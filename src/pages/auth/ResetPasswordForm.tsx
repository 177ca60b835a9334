import { Formik } from 'formik';
import { useState, type ReactElement } from 'react';
import { object } from 'yup';
import { describeError } from '../../api/errorWording';
import { Button } from '../../components/Button';
import { FormError } from '../../components/form/FormError';
import { SubmitButton } from '../../components/form/SubmitButton';
import { useNextField } from '../../components/form/useNextField';
import { withFormErrors } from '../../components/form/withFormErrors';
import { Sms, TickCircle } from '../../components/icons';
import { showResultToast } from '../../components/showResultToast';
import { showErrorToast } from '../../components/toast';
import { newPasswordSchema } from '../../domain/fieldRules';
import { useResetPasswordMutation, useSendResetCodeMutation } from '../../services/auth';
import { CodeField } from './CodeField';
import { enteredCodeSchema } from './fieldRules';
import { IntroCard } from './IntroCard';
import { NewPasswordField } from './NewPasswordField';
import { useSignIn, type Credentials } from './useSignIn';

const resetSchema = object({ code: enteredCodeSchema, password: newPasswordSchema });

function ResetConfirmation({ credentials }: { credentials: Credentials }): ReactElement {
  const { signIn, codeSheet } = useSignIn();
  return (
    <IntroCard
      icon={TickCircle}
      tone="success"
      title="Password changed"
      message="Any device that used the old password is signed out."
    >
      <Button
        label="Continue"
        onPress={() => signIn(credentials).catch((error) => showErrorToast(describeError(error)))}
      />
      {codeSheet}
    </IntroCard>
  );
}

export function ResetPasswordForm({ email }: { email: string }): ReactElement {
  const [sendResetCode] = useSendResetCodeMutation();
  const [resetPassword] = useResetPasswordMutation();
  const [credentials, setCredentials] = useState<Credentials | null>(null);
  const [passwordRef, focusPasswordProps] = useNextField();
  if (credentials) return <ResetConfirmation credentials={credentials} />;
  return (
    <Formik
      initialValues={{ code: '', password: '' }}
      validationSchema={resetSchema}
      onSubmit={withFormErrors(async ({ code, password }) => {
        await resetPassword({ email, code, password }).unwrap();
        setCredentials({ email, password });
      })}
    >
      <IntroCard
        icon={Sms}
        title="Check your email"
        message={`If ${email} has an account, a code is on its way. It works for 30 minutes.`}
      >
        <CodeField name="code" label="Code" {...focusPasswordProps} />
        <NewPasswordField ref={passwordRef} name="password" label="New password" />
        <FormError />
        <SubmitButton label="Change password" />
        <Button
          label="Send a new code"
          variant="text"
          onPress={() => showResultToast(sendResetCode({ email }).unwrap(), 'New code sent')}
        />
      </IntroCard>
    </Formik>
  );
}

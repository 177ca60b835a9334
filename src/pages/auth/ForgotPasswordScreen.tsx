import type { StaticScreenProps } from '@react-navigation/native';
import { Formik } from 'formik';
import { useState, type ReactElement } from 'react';
import { object } from 'yup';
import { EmailField } from '../../components/form/EmailField';
import { FormError } from '../../components/form/FormError';
import { SubmitButton } from '../../components/form/SubmitButton';
import { withFormErrors } from '../../components/form/withFormErrors';
import { Lock } from '../../components/icons';
import { Screen } from '../../components/Screen';
import { emailAddressSchema } from '../../domain/fieldRules';
import { useSendResetCodeMutation } from '../../services/auth';
import { IntroCard } from './IntroCard';
import { ResetPasswordForm } from './ResetPasswordForm';
import type { AuthRouteParams } from './routeParams';

const emailSchema = object({ email: emailAddressSchema });

export function ForgotPasswordScreen({
  route,
}: StaticScreenProps<AuthRouteParams['ForgotPassword']>): ReactElement {
  const [sendResetCode] = useSendResetCodeMutation();
  const [recipient, setRecipient] = useState<string | null>(null);
  return (
    <Screen hasInlineSubmit title="Forgot password">
      {recipient === null ? (
        <Formik
          initialValues={{ email: route.params?.email ?? '' }}
          validationSchema={emailSchema}
          onSubmit={withFormErrors(async ({ email }) => {
            await sendResetCode({ email }).unwrap();
            setRecipient(email.trim());
          })}
        >
          {({ submitForm }) => (
            <IntroCard
              icon={Lock}
              title="Get a reset code"
              message="We’ll email you a code, and you can choose a new password."
            >
              <EmailField
                name="email"
                label="Email"
                returnKeyType="send"
                onSubmitEditing={submitForm}
              />
              <FormError />
              <SubmitButton label="Send code" />
            </IntroCard>
          )}
        </Formik>
      ) : (
        <ResetPasswordForm email={recipient} />
      )}
    </Screen>
  );
}

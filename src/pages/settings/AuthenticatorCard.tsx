import { openURL } from 'expo-linking';
import { Formik } from 'formik';
import type { ReactElement } from 'react';
import { object } from 'yup';
import type { Schemas } from '../../api/types';
import { Button } from '../../components/Button';
import { FormError } from '../../components/form/FormError';
import { SubmitButton } from '../../components/form/SubmitButton';
import { withFormErrors } from '../../components/form/withFormErrors';
import { ExportSquare, Mobile } from '../../components/icons';
import { showErrorToast, showToast } from '../../components/toast';
import { useOfflineReason } from '../../redux/connectivitySlice';
import { useEnableTwoStepMutation } from '../../services/auth';
import { CodeField } from '../auth/CodeField';
import { enteredCodeSchema } from '../auth/fieldRules';
import { IntroCard } from '../auth/IntroCard';
import { CopyableText } from './CopyableText';

interface AuthenticatorCardProps {
  setup: Schemas['TwoStepSetup'];
  onDone(): void;
}

const codeSchema = object({ code: enteredCodeSchema });

async function openAuthenticator(otpauthUrl: string): Promise<void> {
  try {
    await openURL(otpauthUrl);
  } catch {
    showErrorToast('No authenticator app opened. Install one, or copy the key into it.');
  }
}

export function AuthenticatorCard({ setup, onDone }: AuthenticatorCardProps): ReactElement {
  const [enableTwoStep] = useEnableTwoStepMutation();
  const offlineReason = useOfflineReason('turn on two-step sign-in');
  return (
    <Formik
      initialValues={{ code: '' }}
      validationSchema={codeSchema}
      onSubmit={withFormErrors(async (values) => {
        await enableTwoStep(values).unwrap();
        showToast('Two-step sign-in is on');
        onDone();
      })}
    >
      <IntroCard
        icon={Mobile}
        title="Add Tickbook to your app"
        message="Open your authenticator app, or paste the key into it. Then enter its code."
      >
        <Button
          label="Open authenticator app"
          variant="secondary"
          icon={ExportSquare}
          onPress={() => openAuthenticator(setup.otpauthUrl)}
        />
        <CopyableText
          parts={setup.secret.match(/.{1,4}/g) ?? []}
          clipboardText={setup.secret}
          copyLabel="Copy key"
          partWidth="25%"
        />
        <CodeField name="code" label="6-digit code" isNumeric />
        <FormError />
        <SubmitButton label="Turn on" disabledReason={offlineReason} />
      </IntroCard>
    </Formik>
  );
}

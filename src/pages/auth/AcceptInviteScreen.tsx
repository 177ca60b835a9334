import type { StaticScreenProps } from '@react-navigation/native';
import { Formik, useFormikContext } from 'formik';
import { useEffect, useState, type ReactElement } from 'react';
import { object } from 'yup';
import { FormError } from '../../components/form/FormError';
import { SubmitButton } from '../../components/form/SubmitButton';
import { withFormErrors } from '../../components/form/withFormErrors';
import { Ticket } from '../../components/icons';
import { Screen } from '../../components/Screen';
import { usePreviewInviteMutation } from '../../services/invites';
import { CodeField } from './CodeField';
import { enteredCodeSchema } from './fieldRules';
import { IntroCard } from './IntroCard';
import { JoinFirmForm, type CheckedInvite } from './JoinFirmForm';
import type { AuthRouteParams } from './routeParams';

const codeSchema = object({ code: enteredCodeSchema });

function SubmitOnMount(): null {
  const { submitForm } = useFormikContext();
  useEffect(() => void submitForm(), [submitForm]);
  return null;
}

function InviteSteps({ linkedCode }: { linkedCode: string }): ReactElement {
  const [previewInvite] = usePreviewInviteMutation();
  const [invite, setInvite] = useState<CheckedInvite | null>(null);
  if (invite) return <JoinFirmForm invite={invite} />;
  return (
    <Formik
      initialValues={{ code: linkedCode }}
      validationSchema={codeSchema}
      onSubmit={withFormErrors(async ({ code }) => {
        setInvite({ code, ...(await previewInvite(code).unwrap()) });
      })}
    >
      <IntroCard
        icon={Ticket}
        title="Enter your code"
        message="It’s in the email from your firm. If it has expired, ask them for a new one."
      >
        <CodeField name="code" label="Invite code" />
        <FormError />
        <SubmitButton label="Continue" />
        {linkedCode !== '' && <SubmitOnMount />}
      </IntroCard>
    </Formik>
  );
}

export function AcceptInviteScreen({
  route,
}: StaticScreenProps<AuthRouteParams['AcceptInvite']>): ReactElement {
  const linkedCode = route.params?.code ?? '';
  return (
    <Screen hasInlineSubmit title="Accept invite">
      <InviteSteps key={linkedCode} linkedCode={linkedCode} />
    </Screen>
  );
}

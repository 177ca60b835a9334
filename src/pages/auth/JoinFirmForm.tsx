import { Formik } from 'formik';
import type { ReactElement } from 'react';
import { object } from 'yup';
import type { Schemas } from '../../api/types';
import { DiscardGuard } from '../../components/form/DiscardGuard';
import { EmailField } from '../../components/form/EmailField';
import { FormError } from '../../components/form/FormError';
import { SubmitButton } from '../../components/form/SubmitButton';
import { useNextField } from '../../components/form/useNextField';
import { withFormErrors } from '../../components/form/withFormErrors';
import { Buildings } from '../../components/icons';
import { newPasswordSchema } from '../../domain/fieldRules';
import { startSession } from '../../offline/sessionLifecycle';
import { useAppDispatch } from '../../redux/hooks';
import { useAcceptInviteMutation } from '../../services/invites';
import { memberNameSchema } from './fieldRules';
import { IntroCard } from './IntroCard';
import { NameField } from './NameField';
import { NewPasswordField } from './NewPasswordField';

const ROLE_PHRASES: Record<Schemas['Role'], string> = {
  admin: 'an admin',
  staff: 'staff',
  client: 'a client',
};

const joinSchema = object({ displayName: memberNameSchema, password: newPasswordSchema });

export interface CheckedInvite extends Readonly<Schemas['InvitePreview']> {
  code: string;
}

export function JoinFirmForm({ invite }: { invite: CheckedInvite }): ReactElement {
  const dispatch = useAppDispatch();
  const [acceptInvite] = useAcceptInviteMutation();
  const [passwordRef, focusPasswordProps] = useNextField();
  return (
    <Formik
      initialValues={{ email: invite.email, displayName: '', password: '' }}
      validationSchema={joinSchema}
      onSubmit={withFormErrors(async ({ displayName, password }) => {
        const session = await acceptInvite({ code: invite.code, displayName, password }).unwrap();
        await dispatch(startSession(session));
      })}
    >
      <IntroCard
        icon={Buildings}
        title={invite.firmName}
        message={`You’re invited as ${ROLE_PHRASES[invite.role]}. Choose a password to join.`}
      >
        <EmailField name="email" label="Email" autoComplete="username" readOnly />
        <NameField name="displayName" {...focusPasswordProps} />
        <NewPasswordField ref={passwordRef} name="password" label="Password" />
        <FormError />
        <SubmitButton label="Join" />
        <DiscardGuard />
      </IntroCard>
    </Formik>
  );
}

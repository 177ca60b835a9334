import { Formik } from 'formik';
import type { ReactElement } from 'react';
import { object, string } from 'yup';
import { FormError } from '../../components/form/FormError';
import { PasswordField } from '../../components/form/PasswordField';
import { SubmitButton } from '../../components/form/SubmitButton';
import { TextField } from '../../components/form/TextField';
import { withFormErrors } from '../../components/form/withFormErrors';
import { Buildings, Trash, UserRemove } from '../../components/icons';
import { Notice } from '../../components/Notice';
import { QueryContent } from '../../components/QueryContent';
import { Screen } from '../../components/Screen';
import { showToast } from '../../components/toast';
import { formatCount } from '../../domain/plural';
import { useUnsentCount } from '../../offline/queueHooks';
import { signOutAndErase } from '../../offline/sessionLifecycle';
import { useOfflineReason } from '../../redux/connectivitySlice';
import { useAppDispatch } from '../../redux/hooks';
import { useFirm, useIsAdmin, useMember } from '../../redux/sessionHooks';
import { useDeleteAccountMutation } from '../../services/account';
import { useDeleteFirmMutation } from '../../services/firm';
import { useListMembersQuery } from '../../services/members';
import { enteredPasswordSchema } from '../auth/fieldRules';
import { IntroCard } from '../auth/IntroCard';

const accountSchema = object({ password: enteredPasswordSchema });
const firmSchema = accountSchema.shape({ name: string().trim().required('Type the firm’s name.') });

function AccountDeletionForm(): ReactElement {
  const dispatch = useAppDispatch();
  const { uid } = useMember();
  const firm = useFirm();
  const unsentCount = useUnsentCount();
  const offlineReason = useOfflineReason('delete your account');
  const [deleteAccount] = useDeleteAccountMutation();
  return (
    <Formik
      initialValues={{ password: '' }}
      validationSchema={accountSchema}
      onSubmit={withFormErrors(async (values) => {
        await deleteAccount(values).unwrap();
        await dispatch(signOutAndErase(uid));
        showToast('Your account is deleted');
      })}
    >
      <IntroCard
        icon={UserRemove}
        tone="danger"
        title="This can’t be undone"
        message={`Your sign-in, name and email address are erased from your account. ${firm.name} keeps its own records, including the messages you sent.`}
      >
        {unsentCount > 0 && (
          <Notice
            tone="danger"
            message={`${formatCount(unsentCount, 'unsent change')} on this phone will be lost.`}
          />
        )}
        <PasswordField name="password" label="Password" purpose="current" returnKeyType="done" />
        <FormError />
        <SubmitButton label="Delete my account" variant="danger" disabledReason={offlineReason} />
      </IntroCard>
    </Formik>
  );
}

function FirmDeletionForm(): ReactElement {
  const dispatch = useAppDispatch();
  const { uid } = useMember();
  const firm = useFirm();
  const offlineReason = useOfflineReason('delete the firm');
  const [deleteFirm] = useDeleteFirmMutation();
  return (
    <Formik
      initialValues={{ name: '', password: '' }}
      validationSchema={firmSchema}
      onSubmit={withFormErrors(async (values) => {
        await deleteFirm(values).unwrap();
        await dispatch(signOutAndErase(uid));
        showToast('The firm is deleted');
      })}
    >
      <IntroCard
        icon={Trash}
        tone="danger"
        title="This deletes the whole firm"
        message="You’re its only admin. Every client, job, time entry and message is erased for good, along with everyone’s sign-in."
      >
        <Notice message="To leave and keep the firm, first make someone else an admin in Team. To keep a copy of your records, export them from Reports." />
        <TextField
          name="name"
          label="Firm name"
          hint={`Type “${firm.name}” to confirm.`}
          icon={Buildings}
          autoCorrect={false}
          returnKeyType="done"
        />
        <PasswordField name="password" label="Password" purpose="current" returnKeyType="done" />
        <FormError />
        <SubmitButton label="Delete the firm" variant="danger" disabledReason={offlineReason} />
      </IntroCard>
    </Formik>
  );
}

function AdminDeletionForm(): ReactElement {
  const { uid } = useMember();
  const { data, error, refetch } = useListMembersQuery({}, { refetchOnMountOrArgChange: true });
  return (
    <QueryContent data={data} error={error} onRetry={refetch}>
      {(members) =>
        members.some((other) => other.role === 'admin' && other.active && other.uid !== uid) ? (
          <AccountDeletionForm />
        ) : (
          <FirmDeletionForm />
        )
      }
    </QueryContent>
  );
}

export function DeleteAccountScreen(): ReactElement {
  return (
    <Screen hasInlineSubmit title="Delete my account">
      {useIsAdmin() ? <AdminDeletionForm /> : <AccountDeletionForm />}
    </Screen>
  );
}

import type { ReactElement } from 'react';
import { object } from 'yup';
import { EmailField } from '../../components/form/EmailField';
import { Field } from '../../components/form/Field';
import { useFormField } from '../../components/form/useFormField';
import { withFormErrors } from '../../components/form/withFormErrors';
import { FormSheet } from '../../components/FormSheet';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Text } from '../../components/Text';
import { showToast } from '../../components/toast';
import { emailAddressSchema } from '../../domain/fieldRules';
import { useOfflineReason } from '../../redux/connectivitySlice';
import { useCreateInviteMutation } from '../../services/invites';
import { ROLE_DESCRIPTIONS, ROLE_LABELS } from './roles';

type StaffRole = keyof typeof ROLE_DESCRIPTIONS;

interface InviteSheetProps {
  visible: boolean;
  onClose(): void;
  /** Invites to this client's portal instead of the team. */
  clientId?: string;
  defaultEmail?: string | null;
}

const ROLE_OPTIONS: { value: StaffRole; label: string }[] = [
  { value: 'staff', label: ROLE_LABELS.staff },
  { value: 'admin', label: ROLE_LABELS.admin },
];

const inviteSchema = object({ email: emailAddressSchema });

function RoleField(): ReactElement {
  const { value, setValue } = useFormField<StaffRole>('role');
  return (
    <Field label="Role" hint={`${ROLE_DESCRIPTIONS[value]}.`}>
      <SegmentedControl
        label="Role"
        variant="filled"
        options={ROLE_OPTIONS}
        value={value}
        onChange={setValue}
      />
    </Field>
  );
}

export function InviteSheet({
  clientId,
  defaultEmail,
  ...sheetProps
}: InviteSheetProps): ReactElement {
  const [createInvite] = useCreateInviteMutation();
  return (
    <FormSheet<{ email: string; role: StaffRole | 'client' }>
      {...sheetProps}
      title={clientId ? 'Invite to portal' : 'Invite to the team'}
      subtitle="They get a code by email, good for 14 days"
      submitLabel="Send invite"
      disabledReason={useOfflineReason('invite people')}
      initialValues={{ email: defaultEmail ?? '', role: clientId ? 'client' : 'staff' }}
      validationSchema={inviteSchema}
      onSubmit={withFormErrors(async (values) => {
        const invite = await createInvite({ ...values, clientId }).unwrap();
        showToast(`Invite sent to ${invite.email}`);
        sheetProps.onClose();
      })}
    >
      <EmailField
        name="email"
        label="Email"
        autoComplete="off"
        autoFocus={!defaultEmail}
        returnKeyType="done"
      />
      {clientId ? (
        <Text color="textSecondary">
          They’ll see this client’s job titles, statuses and due dates, its requests and its message
          thread.
        </Text>
      ) : (
        <RoleField />
      )}
    </FormSheet>
  );
}

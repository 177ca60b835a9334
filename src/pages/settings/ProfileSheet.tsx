import type { ReactElement } from 'react';
import { object } from 'yup';
import { withFormErrors } from '../../components/form/withFormErrors';
import { FormSheet } from '../../components/FormSheet';
import { showToast } from '../../components/toast';
import { useOfflineReason } from '../../redux/connectivitySlice';
import { useMember } from '../../redux/sessionHooks';
import { useUpdateProfileMutation } from '../../services/account';
import { memberNameSchema } from '../auth/fieldRules';
import { NameField } from '../auth/NameField';

const profileSchema = object({ displayName: memberNameSchema });

export function ProfileSheet({ onClose }: { onClose(): void }): ReactElement {
  const member = useMember();
  const [updateProfile] = useUpdateProfileMutation();
  return (
    <FormSheet
      visible
      onClose={onClose}
      title="Edit profile"
      submitLabel="Save"
      disabledReason={useOfflineReason('change your name')}
      initialValues={{ displayName: member.displayName }}
      validationSchema={profileSchema}
      onSubmit={withFormErrors(async (values) => {
        await updateProfile(values).unwrap();
        showToast('Profile saved');
        onClose();
      })}
    >
      {({ submitForm }) => (
        <NameField
          name="displayName"
          hint="Shown beside your messages."
          autoFocus
          returnKeyType="done"
          onSubmitEditing={submitForm}
        />
      )}
    </FormSheet>
  );
}

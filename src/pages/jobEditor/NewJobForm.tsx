import { useNavigation } from '@react-navigation/native';
import { Formik } from 'formik';
import { type ReactElement, useState } from 'react';

import type { Client } from '../../api/types';
import { DiscardGuard } from '../../components/form/DiscardGuard';
import { Screen } from '../../components/Screen';
import { showToast } from '../../components/toast';
import { useScreenExit } from '../../components/useScreenExit';
import { useToday } from '../../redux/clock';
import { useOfflineReason } from '../../redux/connectivitySlice';
import { useIsAdmin } from '../../redux/sessionHooks';
import { FormFooter } from '../../components/form/FormFooter';
import { withFormErrors } from '../../components/form/withFormErrors';
import { NewJobFields } from './NewJobFields';
import {
  createInitialValues,
  createNewJobSchema,
  hasUserEdits,
  type NewJobValues,
} from './newJobValues';
import { useDefaultPeople } from './peopleValues';
import { useCreateJob } from './useCreateJob';
import type { JobOptions } from './useJobOptions';

interface NewJobFormProps {
  options: JobOptions;
  client: Client | null;
}

export function NewJobForm({ options, client }: NewJobFormProps): ReactElement {
  const navigation = useNavigation();
  const { replaceScreen } = useScreenExit();
  const today = useToday();
  const isAdmin = useIsAdmin();
  const offlineReason = useOfflineReason('set up a recurring job');
  const createJob = useCreateJob(options.templates);
  const [defaultPeople, rememberPeople] = useDefaultPeople(options.members);
  const [initialValues] = useState(() =>
    createInitialValues(client, defaultPeople, options.templates, today),
  );

  async function submitJob(values: NewJobValues): Promise<void> {
    if (values.dueDate === null) return;
    const jobId = await createJob(values, values.dueDate);
    rememberPeople(values);
    showToast(values.frequency ? 'Recurring job created' : 'Job created');
    replaceScreen('JobDetail', { jobId });
  }

  return (
    <Formik
      initialValues={initialValues}
      validationSchema={createNewJobSchema(isAdmin)}
      onSubmit={withFormErrors(submitJob, navigation.isFocused)}
    >
      {({ values, isSubmitting }) => (
        <Screen
          title="New job"
          footer={
            <FormFooter
              label="Create job"
              disabledReason={values.frequency ? offlineReason : undefined}
            />
          }
        >
          <NewJobFields {...options} />
          <DiscardGuard hasUnsavedChanges={hasUserEdits(values, initialValues) && !isSubmitting} />
        </Screen>
      )}
    </Formik>
  );
}

import { useNavigation } from '@react-navigation/native';
import { Formik } from 'formik';
import { type ReactElement, useState } from 'react';

import type { Job, Member } from '../../api/types';
import { Card } from '../../components/Card';
import { DiscardGuard } from '../../components/form/DiscardGuard';
import { DurationField } from '../../components/form/DurationField';
import { FieldRow } from '../../components/form/FieldRow';
import { SelectField } from '../../components/form/SelectField';
import { TextField } from '../../components/form/TextField';
import { Repeat } from '../../components/icons';
import {
  FIRM_WORK_LABEL,
  JOB_TYPE_OPTIONS,
  OPTIONAL_TAX_FORM_OPTIONS,
} from '../../components/jobAppearance';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { showToast } from '../../components/toast';
import { useScreenExit } from '../../components/useScreenExit';
import { isReviewerLocked } from '../../domain/jobPeople';
import { updateJob } from '../../offline/jobs/jobWrites';
import { useFormWrite } from '../../offline/useWrite';
import { useIsAdmin, useMember } from '../../redux/sessionHooks';
import { EditDueDateField } from './EditDueDateField';
import {
  createEditJobSchema,
  createInitialValues,
  type EditJobValues,
  toJobChanges,
} from './editJobValues';
import { FormFooter } from '../../components/form/FormFooter';
import { withFormErrors } from '../../components/form/withFormErrors';
import { PeopleFields } from './PeopleFields';
import { QuarterField, TaxYearField, TypeAndYearRow } from './WorkFields';

interface EditJobFormProps {
  job: Job;
  members: Member[];
}

export function EditJobForm({ job, members }: EditJobFormProps): ReactElement {
  const navigation = useNavigation();
  const { closeScreen } = useScreenExit();
  const { uid } = useMember();
  const isAdmin = useIsAdmin();
  const saveChanges = useFormWrite(updateJob);
  const [initialValues] = useState(() => createInitialValues(job));
  const { scheduleId } = job;

  async function submitChanges(values: EditJobValues): Promise<void> {
    const changes = toJobChanges(values, initialValues);
    if (Object.keys(changes).length > 0) {
      await saveChanges({ job, changes });
      showToast('Job saved');
    }
    closeScreen();
  }

  return (
    <Formik
      initialValues={initialValues}
      validationSchema={createEditJobSchema(isAdmin, initialValues)}
      onSubmit={withFormErrors(submitChanges)}
    >
      <Screen
        title="Edit job"
        subtitle={job.clientName ?? FIRM_WORK_LABEL}
        footer={
          <FormFooter
            label="Save job"
            disabledReason={
              job.status === 'cancelled' ? 'A cancelled job can’t be changed.' : undefined
            }
          />
        }
      >
        <Card variant="summary">
          <TextField
            name="title"
            label="Title"
            hint={job.clientId ? 'The client sees this title.' : undefined}
            returnKeyType="done"
          />
          <TypeAndYearRow
            jobTypeField={
              <SelectField
                name="jobType"
                label="Job type"
                options={JOB_TYPE_OPTIONS}
                disabled={job.clientId === null}
              />
            }
            taxYearField={<TaxYearField />}
          />
          <FieldRow>
            <SelectField name="taxForm" label="Tax form" options={OPTIONAL_TAX_FORM_OPTIONS} />
            <DurationField name="budgetMinutes" label="Time budget" placeholder="None" />
          </FieldRow>
          <QuarterField />
        </Card>
        <Card variant="summary">
          <PeopleFields
            members={members}
            reviewerLockedReason={
              isReviewerLocked(job, { uid, isAdmin })
                ? 'Only the reviewer or an admin can change it now.'
                : undefined
            }
          />
          <EditDueDateField job={job} />
        </Card>
        {scheduleId && (
          <RowGroup>
            <Row
              icon={Repeat}
              tone="accent"
              title="This job repeats"
              subtitle="Edit, pause or end the later ones"
              onPress={() => navigation.navigate('ScheduleEditor', { scheduleId })}
            />
          </RowGroup>
        )}
        <DiscardGuard />
      </Screen>
    </Formik>
  );
}

import { useNavigation } from '@react-navigation/native';
import { Formik } from 'formik';
import { type ReactElement, useState } from 'react';

import type { Member } from '../../api/types';
import { Card } from '../../components/Card';
import { DateField } from '../../components/form/DateField';
import { DiscardGuard } from '../../components/form/DiscardGuard';
import { DurationField } from '../../components/form/DurationField';
import { SelectField } from '../../components/form/SelectField';
import { StepListField } from '../../components/form/StepListField';
import { TextField } from '../../components/form/TextField';
import { FIRM_WORK_LABEL } from '../../components/jobAppearance';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { showToast } from '../../components/toast';
import { useScreenExit } from '../../components/useScreenExit';
import { useToday } from '../../redux/clock';
import { useOfflineReason } from '../../redux/connectivitySlice';
import { useIsAdmin, useMember } from '../../redux/sessionHooks';
import { type Schedule, useUpdateScheduleMutation } from '../../services/schedules';
import { FormFooter } from '../../components/form/FormFooter';
import { withFormErrors } from '../../components/form/withFormErrors';
import { PeopleFields } from '../jobEditor/PeopleFields';
import { getFrequencyOptions, getLeadDayOptions } from './frequencies';
import { PeriodList } from './PeriodList';
import { SchedulePreview } from './SchedulePreview';
import { ScheduleStateButtons } from './ScheduleStateButtons';
import {
  createScheduleSchema,
  createScheduleValues,
  type ScheduleValues,
  toScheduleChanges,
} from './scheduleValues';

interface ScheduleFormProps {
  schedule: Schedule;
  members: Member[];
}

export function ScheduleForm({ schedule, members }: ScheduleFormProps): ReactElement {
  const navigation = useNavigation();
  const { closeScreen } = useScreenExit();
  const today = useToday();
  const { uid } = useMember();
  const isAdmin = useIsAdmin();
  const offlineReason = useOfflineReason('change a recurring job');
  const [updateSchedule] = useUpdateScheduleMutation();
  const [isEdited, setIsEdited] = useState(false);
  const [source, setSource] = useState(schedule);
  // The form follows the server's copy, which may arrive after a cached one, until it is edited.
  if (source !== schedule && !isEdited) setSource(schedule);
  const canRemoveReview = isAdmin || uid === source.reviewerUid;
  const initialValues = createScheduleValues(source, canRemoveReview);
  const { name, jobType, taxForm, nextPeriods } = schedule;
  const isPaused = schedule.state === 'paused';

  async function submitSchedule(values: ScheduleValues): Promise<void> {
    const changes = toScheduleChanges(values, initialValues);
    await updateSchedule({ id: schedule.id, changes }).unwrap();
    showToast('Recurring job saved');
    closeScreen();
  }

  return (
    <Formik
      initialValues={initialValues}
      enableReinitialize
      innerRef={(formik) => void (formik && setIsEdited(formik.dirty))}
      validationSchema={createScheduleSchema(isAdmin, initialValues)}
      onSubmit={withFormErrors(submitSchedule, navigation.isFocused)}
    >
      {({ values }) => (
        <Screen
          title="Recurring job"
          subtitle={schedule.clientName ?? FIRM_WORK_LABEL}
          footer={<FormFooter label="Save changes" disabledReason={offlineReason} />}
        >
          <Card variant="summary">
            {isPaused && (
              <Notice
                tone="waiting"
                title="Paused"
                message="Periods that pass while it’s paused get no job."
              />
            )}
            <PeriodList
              title={isPaused ? 'If you resume today' : 'Next jobs'}
              periods={nextPeriods}
            />
            <ScheduleStateButtons schedule={schedule} />
          </Card>
          <Card variant="summary">
            <SelectField
              name="frequency"
              label="Repeat"
              options={getFrequencyOptions(taxForm)}
              disabled={taxForm !== null}
              hint={taxForm ? `On the federal deadline for Form ${taxForm}` : undefined}
              hintTone="success"
            />
            {!taxForm && <DateField name="nextDueDate" label="Next due date" today={today} />}
            {(values.frequency !== initialValues.frequency ||
              values.nextDueDate !== initialValues.nextDueDate) && (
              <SchedulePreview
                title="With this change"
                request={{
                  frequency: values.frequency,
                  firstDueDate: values.nextDueDate,
                  taxYear: nextPeriods[0]?.taxYear,
                  name,
                  jobType,
                }}
              />
            )}
            <SelectField
              name="leadDays"
              label="Create each job"
              options={getLeadDayOptions(initialValues.leadDays)}
            />
            <PeopleFields members={members} />
          </Card>
          <Card variant="summary">
            <TextField
              name="name"
              label="Name"
              hint="Follows the period in each job’s title."
              autoCapitalize="none"
              returnKeyType="done"
            />
            <DurationField name="budgetMinutes" label="Time budget" placeholder="None" />
          </Card>
          <StepListField />
          <Text variant="caption" align="center">
            Changes apply to jobs that aren’t created yet.
          </Text>
          <DiscardGuard />
        </Screen>
      )}
    </Formik>
  );
}

import { object, type Schema } from 'yup';

import { budgetSchema } from '../../components/form/durationSchema';
import { stepListSchema } from '../../components/form/StepListField';
import type { EditableStep } from '../../components/StepListEditor';
import { pickChangedFields } from '../../domain/changedFields';
import { createOptionalTextSchema } from '../../domain/fieldRules';
import {
  MAX_SCHEDULE_NAME_LENGTH,
  type Schedule,
  type ScheduleUpdate,
} from '../../services/schedules';
import { createReviewerSchema, type PeopleValues } from '../jobEditor/peopleValues';

export interface ScheduleValues
  extends Pick<Schedule, 'name' | 'frequency' | 'leadDays' | 'budgetMinutes'>, PeopleValues {
  nextDueDate: string;
  steps: EditableStep[];
}

export function createScheduleValues(schedule: Schedule, canRemoveReview: boolean): ScheduleValues {
  const { name, frequency, leadDays, budgetMinutes, assigneeUid, reviewerUid } = schedule;
  return {
    name,
    frequency,
    leadDays,
    budgetMinutes,
    assigneeUid,
    reviewerUid,
    nextDueDate: schedule.nextPeriods[0]?.dueDate ?? '',
    // With random ids, each call would differ and Formik's `enableReinitialize` would reset the form.
    steps: schedule.steps.map((step, index) => ({
      ...step,
      id: String(index),
      isReviewLocked: step.needsReview && !canRemoveReview,
    })),
  };
}

function toScheduleUpdate(values: ScheduleValues): ScheduleUpdate {
  const steps = values.steps.map(({ title, needsReview }) => ({ title, needsReview }));
  return { ...values, steps };
}

export function toScheduleChanges(
  values: ScheduleValues,
  initialValues: ScheduleValues,
): ScheduleUpdate {
  return pickChangedFields(toScheduleUpdate(values), toScheduleUpdate(initialValues));
}

export function createScheduleSchema(isAdmin: boolean, previous: PeopleValues): Schema {
  return object({
    name: createOptionalTextSchema(MAX_SCHEDULE_NAME_LENGTH).required('Enter a name.'),
    reviewerUid: createReviewerSchema(isAdmin, previous),
    budgetMinutes: budgetSchema,
    steps: stepListSchema,
  });
}

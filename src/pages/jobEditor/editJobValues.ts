import { number, object, type Schema, string } from 'yup';

import type { Job, Schemas } from '../../api/types';
import { budgetSchema } from '../../components/form/durationSchema';
import { pickChangedFields } from '../../domain/changedFields';
import { createShortTextSchema } from '../../domain/fieldRules';
import type { DueDateValues } from './DueDateField';
import { createReviewerSchema, type PeopleValues } from './peopleValues';

export interface EditJobValues
  extends Pick<Job, 'title' | 'jobType' | 'budgetMinutes' | 'steps'>, PeopleValues, DueDateValues {}

export function createInitialValues(job: Job): EditJobValues {
  const { title, jobType, taxYear, taxForm, quarter, assigneeUid, reviewerUid } = job;
  return {
    title,
    jobType,
    taxYear,
    taxForm,
    quarter,
    assigneeUid,
    reviewerUid,
    dueDate: job.dueDate,
    isDueDateChosen: false,
    budgetMinutes: job.budgetMinutes,
    steps: job.steps,
  };
}

function toJobUpdate({ steps, isDueDateChosen, ...fields }: EditJobValues): Schemas['JobUpdate'] {
  return {
    ...fields,
    title: fields.title.trim(),
    dueDate: fields.dueDate ?? undefined,
    quarter: fields.taxForm === '941' ? fields.quarter : null,
  };
}

/** Omits the unchanged fields, so that a colleague's edit of one of them is not overwritten. */
export function toJobChanges(
  values: EditJobValues,
  initialValues: EditJobValues,
): Schemas['JobUpdate'] {
  return pickChangedFields(toJobUpdate(values), toJobUpdate(initialValues));
}

export function createEditJobSchema(isAdmin: boolean, previous: PeopleValues): Schema {
  return object({
    title: createShortTextSchema('Enter a title.'),
    quarter: number()
      .nullable()
      .when('taxForm', { is: '941', then: (schema) => schema.required('Choose the quarter.') }),
    reviewerUid: createReviewerSchema(isAdmin, previous),
    dueDate: string().required('Choose a due date.'),
    budgetMinutes: budgetSchema,
  });
}

import { object, type Schema, string } from 'yup';

import type { Client } from '../../api/types';
import { budgetSchema } from '../../components/form/durationSchema';
import { createOptionalTextSchema, SHORT_TEXT_MAX_LENGTH } from '../../domain/fieldRules';
import { type Frequency, MAX_SCHEDULE_NAME_LENGTH } from '../../services/schedules';
import type { Template } from '../../services/templates';
import { getFormFrequency } from '../schedules/frequencies';
import type { DueDateValues } from './DueDateField';
import { createReviewerSchema, type PeopleValues } from './peopleValues';
import {
  buildWorkValues,
  findOnlyTemplate,
  getOtherWorkName,
  getReturnType,
  type WorkValues,
} from './workValues';

export interface NewJobValues extends WorkValues, PeopleValues, DueDateValues {
  client: Client | null;
  /** `client` is null because the user chose the firm's own work. */
  isFirmWork: boolean;
  /** A job type or template that the user chose is kept when the client changes. */
  isWorkChosen: boolean;
  /** Empty for the default title. */
  title: string;
  frequency: Frequency | null;
  leadDays: number;
}

export function createInitialValues(
  client: Client | null,
  people: PeopleValues,
  templates: Template[],
  today: string,
): NewJobValues {
  const jobType = getReturnType(client?.kind ?? 'individual');
  return {
    ...buildWorkValues(jobType, client ? findOnlyTemplate(templates, jobType) : undefined, today),
    ...people,
    client,
    isFirmWork: false,
    isWorkChosen: false,
    dueDate: null,
    isDueDateChosen: false,
    title: '',
    frequency: null,
    leadDays: 0,
  };
}

/** Applies the user's choice of a job type or template. Repeat is cleared if the form rules it out. */
export function applyWork(values: NewJobValues, work: WorkValues): NewJobValues {
  const isFrequencyAllowed = !work.taxForm || getFormFrequency(work.taxForm) === values.frequency;
  return {
    ...values,
    ...work,
    isWorkChosen: true,
    frequency: isFrequencyAllowed ? values.frequency : null,
  };
}

/** Applies the user's choice of a client; null is the firm's own work, which has type Other. */
export function applyClient(
  values: NewJobValues,
  client: Client | null,
  templates: Template[],
  today: string,
): NewJobValues {
  const chosenTemplate = values.isWorkChosen
    ? templates.find(({ id }) => id === values.templateId)
    : undefined;
  const nextValues = { ...values, client, isFirmWork: client === null };
  if (client && values.isWorkChosen && !values.isFirmWork) return nextValues;
  const jobType = client ? (chosenTemplate?.jobType ?? getReturnType(client.kind)) : 'other';
  const template = chosenTemplate ?? (client ? findOnlyTemplate(templates, jobType) : undefined);
  return {
    ...applyWork(nextValues, buildWorkValues(jobType, template, today, values)),
    isWorkChosen: values.isWorkChosen,
  };
}

/** Returns whether the user changed anything. A due date that was filled in does not count. */
export function hasUserEdits(values: NewJobValues, initialValues: NewJobValues): boolean {
  return JSON.stringify({ ...values, dueDate: null }) !== JSON.stringify(initialValues);
}

export function createNewJobSchema(isAdmin: boolean): Schema {
  return object({
    client: object()
      .nullable()
      .test(
        'required',
        'Choose a client.',
        (client, { parent }) => Boolean(client) || parent.isFirmWork,
      ),
    templateId: string().required('Choose a template.'),
    reviewerUid: createReviewerSchema(isAdmin),
    dueDate: string().required('Choose a due date.'),
    title: string().when('frequency', ([frequency]) =>
      createOptionalTextSchema(frequency ? MAX_SCHEDULE_NAME_LENGTH : SHORT_TEXT_MAX_LENGTH),
    ),
    budgetMinutes: budgetSchema,
  });
}

/** Returns what follows the period in each title; null leaves it to the server. */
export function getScheduleName(values: NewJobValues, templates: Template[]): string | null {
  return values.title.trim() || (getOtherWorkName(values, templates) ?? null);
}

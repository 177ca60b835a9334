import { array, object, type Schema, string } from 'yup';

import type { Client, ClientFilters, JobType } from '../../api/types';
import { createOptionalTextSchema, SHORT_TEXT_MAX_LENGTH } from '../../domain/fieldRules';
import { type BulkRequest, MAX_ROW_COUNT } from '../../services/bulk';
import type { Template } from '../../services/templates';
import { createReviewerSchema, type PeopleValues } from '../jobEditor/peopleValues';
import {
  buildDefaultTitle,
  buildWorkValues,
  findOnlyTemplate,
  getReturnType,
  type WorkValues,
} from '../jobEditor/workValues';
import type { BulkRouteParams } from './routeParams';

export type ClientScope = Client['kind'] | 'all' | 'chosen';

export interface BulkCreateValues extends WorkValues, PeopleValues {
  clientScope: ClientScope;
  /** The included clients while `clientScope` is `chosen`; otherwise the excluded ones. */
  markedClientIds: string[];
  /** Null for each client's federal deadline. */
  dueDate: string | null;
  title: string;
}

const FIRST_TAX_YEAR_WITH_DEADLINES = 2016;

/** Only individual returns go to nearly every client of a kind; other work goes to chosen ones. */
export function getDefaultScope(jobType: JobType): ClientScope {
  return jobType === 'individualReturn' ? 'individual' : 'chosen';
}

export function getScopeFilters(scope: ClientScope): ClientFilters {
  return scope === 'individual' || scope === 'business' ? { kind: scope } : {};
}

export function hasFederalDeadline({ taxForm, taxYear }: WorkValues): boolean {
  return taxForm !== null && taxYear >= FIRST_TAX_YEAR_WITH_DEADLINES;
}

export function createInitialValues(
  params: BulkRouteParams['BulkCreateJobs'],
  people: PeopleValues,
  templates: Template[],
  today: string,
): BulkCreateValues {
  const { templateId, clientIds = [], clientKind = 'individual' } = params ?? {};
  const returnType = getReturnType(clientKind);
  const template =
    templates.find(({ id }) => id === templateId) ?? findOnlyTemplate(templates, returnType);
  const jobType = template?.jobType ?? returnType;
  return {
    ...buildWorkValues(jobType, template, today),
    ...people,
    clientScope: clientIds.length > 0 ? 'chosen' : getDefaultScope(jobType),
    markedClientIds: clientIds,
    dueDate: null,
    title: '',
  };
}

export function createBulkCreateSchema(isAdmin: boolean): Schema {
  return object({
    templateId: string().required('Choose a template.'),
    markedClientIds: array()
      .max(MAX_ROW_COUNT, 'Choose at most 5,000 clients at once.')
      .when('clientScope', {
        is: 'chosen',
        then: (schema) => schema.min(1, 'Choose at least one client.'),
      }),
    reviewerUid: createReviewerSchema(isAdmin),
    dueDate: string()
      .nullable()
      .test(
        'required',
        'Choose a due date.',
        (dueDate, { parent }) => Boolean(dueDate) || hasFederalDeadline(parent),
      ),
    title: createOptionalTextSchema(SHORT_TEXT_MAX_LENGTH),
  });
}

export function toBulkRequest(values: BulkCreateValues, templates: Template[]): BulkRequest {
  const {
    clientScope,
    markedClientIds,
    jobType,
    taxYear,
    quarter,
    assigneeUid,
    reviewerUid,
    dueDate,
  } = values;
  const selection =
    clientScope === 'chosen'
      ? { clientIds: markedClientIds }
      : { clientFilters: getScopeFilters(clientScope), excludedClientIds: markedClientIds };
  return {
    url: '/jobs/bulk',
    data: {
      ...selection,
      templateId: values.templateId ?? '',
      jobType,
      taxYear,
      quarter,
      assigneeUid,
      reviewerUid,
      dueDate,
      title: values.title.trim() || buildDefaultTitle(values, templates),
    },
  };
}

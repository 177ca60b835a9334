import { object } from 'yup';

import type { JobType, Schemas } from '../../api/types';
import { budgetSchema } from '../../components/form/durationSchema';
import { stepListSchema } from '../../components/form/StepListField';
import { createEditableStep, type EditableStep } from '../../components/StepListEditor';
import { createShortTextSchema } from '../../domain/fieldRules';
import type { Template } from '../../services/templates';

export interface TemplateFormValues {
  name: string;
  jobType: JobType;
  taxForm: Template['taxForm'];
  budgetMinutes: number | null;
  steps: EditableStep[];
}

export const templateSchema = object({
  name: createShortTextSchema('Enter a name.'),
  budgetMinutes: budgetSchema,
  steps: stepListSchema,
});

export function createFormValues(
  source: Template | undefined,
  isCopy: boolean,
): TemplateFormValues {
  if (!source) {
    return {
      name: '',
      jobType: 'individualReturn',
      taxForm: null,
      budgetMinutes: null,
      steps: [createEditableStep()],
    };
  }
  return {
    name: isCopy ? `${source.name} (copy)` : source.name,
    jobType: source.jobType,
    taxForm: source.taxForm,
    budgetMinutes: source.budgetMinutes,
    steps: source.steps.map((step) => createEditableStep(step)),
  };
}

export function toTemplateBody(values: TemplateFormValues): Schemas['TemplateCreate'] {
  return {
    ...values,
    name: values.name.trim(),
    steps: values.steps.map(({ title, needsReview }) => ({ title: title.trim(), needsReview })),
  };
}

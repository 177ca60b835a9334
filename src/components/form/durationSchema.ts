import { number } from 'yup';

/** Validates the value of a `DurationField`. */
export const durationSchema = number()
  .nullable()
  .typeError('Enter a time such as 2h 30m.')
  .min(1, 'Enter at least 1 minute.');

const MAX_BUDGET_MINUTES = 600_000;

export const budgetSchema = durationSchema.max(MAX_BUDGET_MINUTES, 'Enter at most 10,000 hours.');

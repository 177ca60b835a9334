export const planningWording: Record<string, string> = {
  too_many_templates: 'A firm can have 200 templates. Delete one to add another.',
  quarter_required: 'Choose the quarter.',
  due_date_required: 'There is no federal deadline for this, so choose a due date.',
  too_many_matches: 'That is more than 5,000 at once. Narrow it down and do it in parts.',
  count_changed: 'The count changed in the meantime, so nothing was done. Check it and try again.',

  frequency_mismatch: 'This tax form is not filed that often.',
  tax_year_too_early: 'A return can repeat from tax year 2016 on.',
  too_many_past_periods: 'That would create more than 12 overdue jobs. Choose a later date.',
  period_already_created: 'That period already has a job. Choose a later date.',
  dates_follow_deadline: 'These dates follow the federal deadline.',
  schedule_ended: 'This recurring job has ended.',
};

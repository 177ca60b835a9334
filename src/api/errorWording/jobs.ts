export const jobsWording: Record<string, string> = {
  job_cancelled: 'This job is cancelled, so it can’t be changed.',
  job_closed: 'This job is already closed.',
  client_required: 'Choose a client, or set the job type to Other.',
  client_archived: 'This client is archived. Restore them first.',
  tax_year_range: 'The tax year can’t be later than next year.',

  not_active_staff: 'Choose an active member of the team.',
  reviewer_required: 'A job with a review step needs a reviewer.',
  reviewer_locked: 'Once a job has started, only an admin or the reviewer can change the reviewer.',
  self_review: 'Only an admin can make one person both assignee and reviewer.',

  reviewer_only: 'Only the job’s reviewer can do that.',
  earlier_steps_open: 'An earlier step isn’t done yet.',
  not_in_review: 'This job is no longer in review.',
  no_earlier_step: 'There is no earlier step to send back.',
  not_earlier_step: 'Choose steps that come before the review.',
  steps_done: 'A step is already done.',
  steps_disagree: 'The job’s steps don’t allow that status yet.',
  no_open_request: 'The client has no open request. Send one first.',

  step_count: 'A job needs between 1 and 100 steps.',
  step_done: 'A step that is done can’t be edited. Untick it first.',
  step_before_approval: 'An open step can’t come before a review that is already approved.',
  review_step_protected:
    'Only the reviewer or an admin can remove a review step or move a step past one.',

  already_extended: 'This return is already extended.',
  not_extendable: 'Only returns can be extended.',
  no_extended_deadline: 'This form has no automatic extension. Choose a date.',
  extension_not_later: 'Choose a date after the current due date.',

  not_note_author: 'Only its author or an admin can delete a note.',
};

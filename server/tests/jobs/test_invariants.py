"""Random sequences of actions by random members never break the two job invariants."""

from contextlib import suppress
from uuid import UUID

from hypothesis import seed, settings
from hypothesis import strategies as st
from hypothesis.stateful import RuleBasedStateMachine, initialize, invariant, rule

from tickbook.core.errors import ApiError
from tickbook.jobs import rules
from tickbook.jobs.enums import JobStatus
from tickbook.jobs.schemas import AddStepEdit, MoveStepEdit, RemoveStepEdit, UpdateStepEdit
from tickbook.jobs.step_edits import edit_steps

PREPARER = rules.Actor(UUID(int=101), is_admin=False)
REVIEWER = rules.Actor(UUID(int=102), is_admin=False)
ADMIN = rules.Actor(UUID(int=103), is_admin=True)

actors = st.sampled_from([REVIEWER, PREPARER, ADMIN])
step_ids = st.sampled_from([UUID(int=number) for number in range(5)])
anchors = st.none() | step_ids
step_edits = st.one_of(
    st.builds(
        AddStepEdit,
        type=st.just("add"),
        stepId=step_ids,
        title=st.just("Added"),
        needsReview=st.booleans(),
        afterStepId=anchors,
    ),
    st.builds(UpdateStepEdit, type=st.just("update"), stepId=step_ids, needsReview=st.booleans()),
    st.builds(MoveStepEdit, type=st.just("move"), stepId=step_ids, afterStepId=anchors),
    st.builds(RemoveStepEdit, type=st.just("remove"), stepId=step_ids),
)


@seed(20270415)
class JobMachine(RuleBasedStateMachine):
    @initialize(review_flags=st.lists(st.booleans(), min_size=1, max_size=4))
    def create_job(self, review_flags):
        steps = tuple(
            rules.StepState(UUID(int=index), f"Step {index}", needs_review)
            for index, needs_review in enumerate(review_flags)
        )
        self.job = rules.JobState(JobStatus.NOT_STARTED, REVIEWER.uid, steps)

    def apply_rule(self, rule_function, actor, *args, **kwargs):
        previous_approvals = self.get_approvals()
        with suppress(ApiError):
            self.job = rule_function(self.job, actor, *args, **kwargs)
        assert actor is REVIEWER or self.get_approvals() <= previous_approvals

    def get_approvals(self):
        return {step.id for step in self.job.steps if step.needs_review and step.done}

    @rule(actor=actors, step_id=step_ids, earlier=st.booleans())
    def complete_step(self, actor, step_id, earlier):
        self.apply_rule(rules.complete_step, actor, step_id, complete_earlier_steps=earlier)

    @rule(actor=actors, step_id=step_ids)
    def reopen_step(self, actor, step_id):
        self.apply_rule(rules.reopen_step, actor, step_id)

    @rule(actor=actors, reopened_ids=st.none() | st.lists(step_ids, min_size=1, max_size=2))
    def request_changes(self, actor, reopened_ids):
        self.apply_rule(rules.request_changes, actor, "Check the basis", reopened_ids)

    @rule(actor=actors, status=st.sampled_from(JobStatus), has_open_request=st.booleans())
    def set_status(self, actor, status, has_open_request):
        self.apply_rule(rules.set_status, actor, status, has_open_request=has_open_request)

    @rule(actor=actors, edits=st.lists(step_edits, min_size=1, max_size=2))
    def edit_steps(self, actor, edits):
        self.apply_rule(edit_steps, actor, edits)

    @invariant()
    def check_complete_exactly_when_all_steps_done(self):
        assert self.job.steps
        if self.job.status is not JobStatus.CANCELLED:
            is_complete = self.job.status is JobStatus.COMPLETE
            assert is_complete == all(step.done for step in self.job.steps)

    @invariant()
    def check_no_open_step_precedes_approval(self):
        for index, step in enumerate(self.job.steps):
            if step.needs_review and step.done:
                assert all(earlier.done for earlier in self.job.steps[:index])


TestJobMachine = JobMachine.TestCase
TestJobMachine.settings = settings(
    max_examples=200, stateful_step_count=30, deadline=None, database=None
)

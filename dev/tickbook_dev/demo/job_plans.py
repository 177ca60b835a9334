"""Which jobs the demo firm has, and how far each has come. Due dates are offsets from today."""

from collections.abc import Iterator
from dataclasses import dataclass, replace

from tickbook_dev.demo.clients import BUSINESSES, INDIVIDUALS, LONG_NAME
from tickbook_dev.demo.firm import DemoFirm

FORM_1040 = "Individual return (1040)"
FORM_1065 = "Partnership (1065)"
FORM_1120S = "S corporation (1120-S)"
FORM_1120 = "C corporation (1120)"
CLOSE = "Monthly close"
PAYROLL = "Payroll run"
FORM_941 = "Quarterly payroll (941)"
FORM_W2 = "W-2 and 1099"
ADVISORY = "Advisory"
NOTICE = "Notice response"

ALL_STEPS = 100


@dataclass(frozen=True)
class JobPlan:
    client_name: str | None
    template_name: str
    due_offset: int
    done_step_count: int
    assignee: str = "Maya"
    reviewer: str = "Dan"
    key: str | None = None
    """Names the job for `conversations`."""
    title: str | None = None
    step_titles: tuple[str, ...] = ()
    """Replace the template's steps."""
    frequency: str | None = None
    """Makes it the first job of a schedule."""
    change_request: str | None = None
    note: str | None = None
    is_cancelled: bool = False
    is_extended: bool = False


_FEATURED_PLANS = [
    JobPlan(
        "Harbor Light Bakery",
        FORM_1120S,
        5,
        2,
        key="bakery return",
        note="New oven this year. Compare Section 179 with bonus depreciation before we file.",
    ),
    JobPlan("Harbor Light Bakery", CLOSE, 10, 4, "Sam", "Maya", frequency="monthly"),
    JobPlan("Harbor Light Bakery", CLOSE, -20, ALL_STEPS, "Sam", "Maya"),
    JobPlan("Harbor Light Bakery", PAYROLL, -12, ALL_STEPS, "Priya", "Maya"),
    JobPlan("Copper Kettle Café", CLOSE, -5, 1, key="cafe close"),
    JobPlan("Redwood Fitness", ADVISORY, -1, 6, note="They plan a second location next fall."),
    JobPlan("Northside Partners", FORM_1065, 5, 4, key="partnership return"),
    JobPlan("Pine & Post Design", CLOSE, 0, 2),
    JobPlan("Alder Dental", PAYROLL, 0, 3, frequency="biweekly"),
    JobPlan(LONG_NAME, FORM_1120, 2, 3),
    JobPlan(
        "Elena Vasquez",
        FORM_1040,
        36,
        4,
        "Sam",
        "Maya",
        key="second round",
        change_request="Cost basis is missing on two 1099-B sales.",
        note="Moved from Wisconsin in May, so there are two part-year state returns.",
    ),
    JobPlan("Marcus Bell", NOTICE, 0, 3, "Dan", "Maya", title="CP2000 response", key="notice"),
    JobPlan("Saffron Table", NOTICE, -3, 2, "Sam", title="Sales tax notice"),
    JobPlan("Ruth Abernathy", NOTICE, -25, ALL_STEPS, "Luis", title="Penalty abatement"),
    JobPlan("Kestrel Software", ADVISORY, 18, 2, "Dan", "Maya", title="R&D credit study"),
    JobPlan("Sanjay Iyer", ADVISORY, 27, 0, "Dan", "Maya", title="Roth conversion plan"),
    JobPlan("Fieldstone Properties", ADVISORY, -30, ALL_STEPS, title="Year-end tax plan"),
    JobPlan("Driftwood Books", ADVISORY, 12, 1, is_cancelled=True, note="The sale fell through."),
    JobPlan("Tallgrass Yoga", FORM_W2, 21, 0, "Priya", is_cancelled=True),
    JobPlan("Eastgate Auto Repair", PAYROLL, 0, 1, "Sam", "Maya"),
    JobPlan("Union Street Barbers", CLOSE, -2, 3, "Priya", "Maya"),
    JobPlan(
        None,
        NOTICE,
        14,
        1,
        "Dan",
        "Maya",
        title="Update the written security plan",
        step_titles=("List systems and vendors", "Revise the plan", "Brief the team"),
    ),
]


def _plan_job(firm: DemoFirm, client_name: str, template_name: str, due_offset: int) -> JobPlan:
    """Plan a job that is due on a weekday, and is further along the sooner it is due."""
    weekday = firm.get_date(due_offset).weekday()
    due_offset += 7 - weekday if weekday > 4 else 0
    if due_offset < 0:
        done_step_count = ALL_STEPS
    elif due_offset <= 7:
        done_step_count = firm.random.choice([2, 3, 4, 5, ALL_STEPS])
    else:
        done_step_count = firm.random.choice([0, 0, 0, 1, 1, 2, 2, 3, 4])
    assignee = firm.random.choice(["Maya", "Maya", "Sam", "Sam", "Priya", "Priya", "Dan"])
    reviewer = "Dan" if assignee == "Maya" else "Maya"
    return JobPlan(client_name, template_name, due_offset, done_step_count, assignee, reviewer)


def _plan_returns(firm: DemoFirm) -> Iterator[JobPlan]:
    for index, name in enumerate(INDIVIDUALS):
        plan = _plan_job(firm, name, FORM_1040, firm.random.choice([-6, 6, 15, 22, 36, 36, 36]))
        yield replace(plan, is_extended=plan.due_offset > 30 and index % 4 == 0, key=name)
    for index, name in enumerate(BUSINESSES):
        template_name = [FORM_1120S, FORM_1065, FORM_1120S, FORM_1120][index % 4]
        yield _plan_job(firm, name, template_name, firm.random.choice([-4, 5, 5, 19, 36]))


def _plan_series(
    firm: DemoFirm, client_name: str, template_name: str, frequency: str, due_offsets: range
) -> Iterator[JobPlan]:
    """Plan past jobs and, as the first job of a schedule, the upcoming one."""
    *past_offsets, upcoming_offset = due_offsets
    upcoming = _plan_job(firm, client_name, template_name, upcoming_offset)
    for due_offset in past_offsets:
        yield replace(upcoming, due_offset=due_offset, done_step_count=ALL_STEPS)
    yield replace(upcoming, frequency=frequency)


def plan_jobs(firm: DemoFirm) -> Iterator[JobPlan]:
    yield from _FEATURED_PLANS
    yield from _plan_returns(firm)
    for index, name in enumerate(BUSINESSES[:18]):
        yield from _plan_series(firm, name, CLOSE, "monthly", range(index - 57, index + 4, 30))
    for index, name in enumerate(BUSINESSES[6:17]):
        yield from _plan_series(firm, name, PAYROLL, "biweekly", range(index - 41, index + 2, 14))
        yield _plan_job(firm, name, FORM_941, 21)
        yield _plan_job(firm, name, FORM_W2, firm.random.choice([-8, 21]))

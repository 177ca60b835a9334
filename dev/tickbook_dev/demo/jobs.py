"""Creates each planned job and replays the work on it."""

from datetime import date, datetime, timedelta

from tickbook_dev.demo.firm import DemoFirm, Json
from tickbook_dev.demo.job_plans import CLOSE, FORM_941, FORM_W2, PAYROLL, JobPlan, plan_jobs


def _describe_period(plan: JobPlan, template: Json, due_date: date, today: date) -> Json:
    """Return the job's tax year and, where the default would not name the period, its title."""
    if plan.template_name == CLOSE:
        month = due_date.replace(day=1) - timedelta(days=1)
        return {"taxYear": month.year, "title": f"{month:%B %Y} bookkeeping"}
    if plan.template_name == PAYROLL:
        title = f"{due_date:%b} {due_date.day}, {due_date.year} payroll"
        return {"taxYear": due_date.year, "title": title}
    if plan.template_name == FORM_941:
        day = due_date - timedelta(days=92)
        quarter = (day.month + 2) // 3
        return {"taxYear": day.year, "quarter": quarter, "title": f"{day.year} Q{quarter} Form 941"}
    if plan.template_name == FORM_W2:
        return {"taxYear": today.year - 1, "title": f"{today.year - 1} W-2s and 1099s"}
    tax_year = today.year - 1 if template["taxForm"] else today.year
    return {"taxYear": tax_year, "title": plan.title}


async def _create_job(firm: DemoFirm, plan: JobPlan) -> Json:
    template = firm.templates[plan.template_name]
    due_date = firm.get_date(plan.due_offset)
    body = {
        "clientId": firm.clients[plan.client_name]["id"] if plan.client_name else None,
        "jobType": template["jobType"],
        "templateId": template["id"],
        "assigneeUid": firm.members[plan.assignee].uid,
        "reviewerUid": firm.members[plan.reviewer].uid,
        "dueDate": due_date.isoformat(),
    } | _describe_period(plan, template, due_date, firm.today)
    if plan.step_titles:
        body["steps"] = [{"title": title} for title in plan.step_titles]
    if plan.frequency is None:
        return await firm.send_request("Dan", "POST", "/jobs", body)
    body |= {"frequency": plan.frequency, "title": None}
    job: Json = (await firm.send_request("Dan", "POST", "/schedules", body))["job"]
    return job


def _pick_work_instants(firm: DemoFirm, day_offsets: range, count: int) -> list[datetime]:
    weekday_offsets = [offset for offset in day_offsets if firm.get_date(offset).weekday() < 5]
    return sorted(map(firm.get_working_instant, firm.random.choices(weekday_offsets, k=count)))


async def _complete_step(firm: DemoFirm, plan: JobPlan, job: Json, step: Json) -> None:
    member_name = plan.reviewer if step["needsReview"] else plan.assignee
    job_path = f"/jobs/{job['id']}"
    # Short steps, such as collecting a signature, often go unlogged.
    if step["needsReview"] or step["order"] % 2 == 1:
        average_minutes = 2 * (job["budgetMinutes"] or 120) / len(job["steps"])
        minutes = 5 * round(average_minutes * firm.random.uniform(0.5, 1.3) / 5)
        entry = {"minutes": minutes, "note": step["title"]}
        await firm.send_request(member_name, "POST", f"{job_path}/time-entries", entry)
    await firm.send_request(member_name, "PATCH", f"{job_path}/steps/{step['id']}", {"done": True})


async def _replay_work(firm: DemoFirm, plan: JobPlan, job: Json, day_offsets: range) -> None:
    job_path = f"/jobs/{job['id']}"
    done_steps = job["steps"][: plan.done_step_count]
    instants = _pick_work_instants(
        firm, day_offsets, len(done_steps) + 2 * bool(plan.change_request)
    )
    for step in done_steps:
        firm.clock.now = instants.pop(0)
        await _complete_step(firm, plan, job, step)
    if plan.change_request:
        firm.clock.now = instants.pop(0)
        body = {"note": plan.change_request}
        await firm.send_request(plan.reviewer, "POST", f"{job_path}/change-requests", body)
        firm.clock.now = instants.pop(0)
        await _complete_step(firm, plan, job, done_steps[-1])
    if plan.note:
        await firm.send_request(plan.assignee, "POST", f"{job_path}/notes", {"body": plan.note})
    if plan.is_cancelled:
        await firm.send_request("Dan", "PATCH", job_path, {"status": "cancelled"})
    if plan.is_extended:
        extended_date = date(firm.get_date(plan.due_offset + 120).year, 10, 15)
        body = {"dueDate": extended_date.isoformat()}
        await firm.send_request(plan.assignee, "POST", f"{job_path}/extension", body)


async def create_jobs(firm: DemoFirm) -> None:
    templates = await firm.send_request("Dan", "GET", "/templates")
    firm.templates = {template["name"]: template for template in templates["items"]}
    for plan in plan_jobs(firm):
        last_offset = min(plan.due_offset, 0)
        first_offset = last_offset - (4 if plan.template_name == PAYROLL else 12)
        firm.clock.now = firm.get_working_instant(first_offset - 1)
        job = await _create_job(firm, plan)
        await _replay_work(firm, plan, job, range(first_offset, last_offset + 1))
        if plan.key:
            firm.jobs[plan.key] = job

"""The short notation for a job's status and steps that `rule_cases.json` describes."""

from tickbook.jobs.enums import JobStatus


def parse_job(notation, done_by, now):
    """Return the keyword arguments of `Factory.create_job` for a notation such as `inReview xr`."""
    status, letters = notation.split()
    steps = [
        {"title": f"Step {number}", "needs_review": letter in "rR"}
        | ({"done_by": done_by, "done_at": now} if letter in "xR" else {})
        for number, letter in enumerate(letters, start=1)
    ]
    completed_at = now if status == "complete" else None
    return {"status": JobStatus(status), "steps": steps, "completed_at": completed_at}


def format_job(job):
    letters = [
        ("rR" if step["needsReview"] else "ox")[step["doneAt"] is not None] for step in job["steps"]
    ]
    return f"{job['status']} {''.join(letters)}"

"""The table of cases that also tests the app's prediction, run here through the API."""

import json
from collections import defaultdict
from pathlib import Path
from uuid import uuid4

import pytest

from tests.jobs.notation import format_job

CASES = json.loads(Path(__file__).with_name("rule_cases.json").read_text())["cases"]


def resolve_step_ids(body, ids_by_number):
    """Replace the table's step numbers with the ids of the job's steps."""
    resolved = dict(body)
    for key in ("stepId", "afterStepId"):
        if body.get(key):
            resolved[key] = ids_by_number[body[key]]
    if "stepIds" in body:
        resolved["stepIds"] = [ids_by_number[number] for number in body["stepIds"]]
    if "edits" in body:
        resolved["edits"] = [resolve_step_ids(edit, ids_by_number) for edit in body["edits"]]
    return resolved


async def send_action(actor, job, action):
    ids_by_number = defaultdict(lambda: str(uuid4()))
    ids_by_number |= {str(step.order + 1): str(step.id) for step in job.steps}
    body = resolve_step_ids(action, ids_by_number)
    match body.pop("type"):
        case "setStepDone":
            return await actor.patch(f"/jobs/{job.id}/steps/{body.pop('stepId')}", json=body)
        case "setStatus":
            return await actor.patch(f"/jobs/{job.id}", json={"status": body["status"]})
        case "requestChanges":
            return await actor.post(f"/jobs/{job.id}/change-requests", json=body)
        case "editSteps":
            return await actor.post(f"/jobs/{job.id}/step-edits", json=body)


@pytest.mark.parametrize("case", CASES, ids=lambda case: case["name"])
async def test_rule_case(case, create_job, send_request, preparer, reviewer, admin):
    job = await create_job(case["job"])
    if case["action"].get("hasOpenRequest"):
        await send_request()
    actor = {"preparer": preparer, "reviewer": reviewer, "admin": admin}[case["actor"]]

    response = await send_action(actor, job, case["action"])

    stored = (await actor.get(f"/jobs/{job.id}")).json()
    if response.is_success:
        assert format_job(stored) == case["expected"]
        assert response.json() == stored
    else:
        assert response.json()["code"] == case["expected"]
        assert format_job(stored) == case["job"]

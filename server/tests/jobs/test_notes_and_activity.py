from uuid import uuid4


async def list_details(actor, job_id):
    """Return the details of the job's activity, oldest first."""
    page = (await actor.get(f"/jobs/{job_id}/activity")).json()
    return [entry["details"] for entry in reversed(page["items"])]


async def test_notes_are_listed_newest_first_with_their_author(create_job, preparer, admin, clock):
    url = f"/jobs/{(await create_job()).id}/notes"
    await preparer.post(url, json={"body": "Called"})
    clock.advance(minutes=1)
    await admin.post(url, json={"body": "Called again"})

    first = (await admin.get(url, params={"limit": 1})).json()
    second = (await admin.get(url, params={"cursor": first["nextCursor"]})).json()

    assert [(note["authorName"], note["body"]) for note in first["items"] + second["items"]] == [
        ("Dan Okafor", "Called again"),
        ("Sam Patel", "Called"),
    ]


async def test_note_with_a_full_tax_id_is_refused(create_job, preparer):
    job = await create_job()

    response = await preparer.post(f"/jobs/{job.id}/notes", json={"body": "SSN 123456789"})

    assert response.status_code == 422
    assert "123456789" not in response.text


async def test_only_the_author_or_an_admin_deletes_a_note(create_job, preparer, reviewer, admin):
    url = f"/jobs/{(await create_job()).id}/notes"
    for actor, expected in [(reviewer, 403), (preparer, 200), (admin, 200)]:
        note = (await preparer.post(url, json={"body": "Called"})).json()
        assert (await actor.delete(f"{url}/{note['id']}")).status_code == expected

    assert len((await admin.get(url)).json()["items"]) == 1


async def test_creation_is_recorded_with_its_member(preparer):
    body = {"jobType": "other", "taxYear": 2027, "dueDate": "2027-04-01"}
    body |= {"assigneeUid": preparer.uid, "steps": [{"title": "Renew the license"}]}
    job = (await preparer.post("/jobs", json=body)).json()

    (entry,) = (await preparer.get(f"/jobs/{job['id']}/activity")).json()["items"]

    assert entry["actorName"] == "Sam Patel"
    assert entry["details"] == {"type": "created", "bySchedule": False}


async def test_change_request_is_recorded_with_its_note(create_job, reviewer):
    job = await create_job("inReview xr")

    await reviewer.post(f"/jobs/{job.id}/change-requests", json={"note": "Check the basis"})

    reopened, requested, status = await list_details(reviewer, job.id)
    assert (reopened["type"], reopened["stepTitle"]) == ("stepReopened", "Step 1")
    assert requested == {"type": "changesRequested", "note": "Check the basis", "roundNumber": 1}
    assert status == {"type": "statusChanged", "previous": "inReview", "current": "inProgress"}


async def test_field_changes_are_recorded_with_both_values(create_job, preparer, admin):
    job = await create_job()
    changes = {"assigneeUid": admin.uid, "dueDate": "2027-05-01", "taxForm": "1040"}

    await admin.patch(f"/jobs/{job.id}", json=changes)

    assert await list_details(admin, job.id) == [
        {"type": "assigneeChanged", "previous": preparer.uid, "current": admin.uid},
        {"type": "dueDateChanged", "previous": "2027-04-15", "current": "2027-05-01"},
        {"type": "fieldChanged", "field": "taxForm", "previous": None, "current": "1040"},
    ]


async def test_each_step_edit_is_recorded(create_job, admin):
    job = await create_job("notStarted ooo")
    first_id, second_id, third_id = (str(step.id) for step in job.steps)
    addition = {"stepId": str(uuid4()), "title": "Added", "needsReview": False}
    edits = [
        {"type": "update", "stepId": first_id, "title": "Renamed", "needsReview": True},
        {"type": "move", "stepId": second_id, "afterStepId": None},
        {"type": "remove", "stepId": third_id},
        {"type": "add", "afterStepId": first_id, **addition},
    ]

    await admin.post(f"/jobs/{job.id}/step-edits", json={"edits": edits})

    assert [(item["type"], item["stepTitle"]) for item in await list_details(admin, job.id)] == [
        ("stepMoved", "Step 2"),
        ("stepRenamed", "Renamed"),
        ("stepReviewChanged", "Renamed"),
        ("stepAdded", "Added"),
        ("stepRemoved", "Step 3"),
    ]


async def test_activity_pages_continue_where_the_last_ended(create_job, preparer):
    job = await create_job()
    await preparer.patch(f"/jobs/{job.id}/steps/{job.steps[0].id}", json={"done": True})
    url = f"/jobs/{job.id}/activity"

    first = (await preparer.get(url, params={"limit": 1})).json()
    second = (await preparer.get(url, params={"cursor": first["nextCursor"]})).json()

    types = [entry["details"]["type"] for entry in first["items"] + second["items"]]
    assert types == ["statusChanged", "stepCompleted"]

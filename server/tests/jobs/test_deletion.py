async def test_staff_cannot_delete_a_job(create_job, preparer):
    job = await create_job()

    assert (await preparer.delete(f"/jobs/{job.id}")).status_code == 403


async def test_deletion_removes_time_and_the_job_thread_only(create_job, admin):
    url = f"/jobs/{(await create_job()).id}"
    job = (await admin.post(f"{url}/time-entries", json={"minutes": 45})).json()["job"]

    assert (await admin.delete(url)).status_code == 204

    assert (await admin.get(url)).status_code == 404
    assert (await admin.get(f"/threads/{job['threadId']}")).status_code == 404
    assert (await admin.get(f"/threads/{job['clientThreadId']}")).status_code == 200
    hours = (await admin.get("/reports/hours", params={"month": "2027-03"})).json()
    assert sum(item["minutes"] for item in hours["items"]) == 0


async def test_deletion_keeps_a_request_that_was_linked_to_the_job(create_job, send_request, admin):
    job = await create_job()
    request = await send_request(job)

    await admin.delete(f"/jobs/{job.id}")

    stored = (await admin.get(f"/requests/{request['id']}")).json()
    assert (stored["state"], stored["jobId"]) == ("open", None)

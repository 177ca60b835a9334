async def get_status(actor, job):
    return (await actor.get(f"/jobs/{job.id}")).json()["status"]


async def complete_preparation(actor, job):
    """Complete the two ordinary steps of `DEFAULT_STEPS`, which moves the job into review."""
    for step in job.steps[:2]:
        await actor.patch(f"/jobs/{job.id}/steps/{step.id}", json={"done": True})

from uuid import UUID

from sqlalchemy import select

from tickbook.auth.context import Context
from tickbook.clients.models import Client
from tickbook.members.models import Member
from tickbook.notifications.recipients import notify_member


async def notify_review_ready(
    context: Context, reviewer_uid: UUID | None, client_id: UUID | None, job_id: UUID
) -> None:
    """Email the reviewer of a job that has entered `inReview`, unless they moved it there."""
    if reviewer_uid is None or reviewer_uid == context.caller.uid:
        return
    client_name = select(Client.name).where(Client.id == client_id).scalar_subquery()
    rows = await context.session.execute(
        select(Member, client_name).where(
            Member.uid == reviewer_uid, Member.active, Member.notify_review_ready
        )
    )
    for reviewer, name in rows:
        notify_member(
            context.session,
            reviewer,
            subject="A job is ready for your review",
            template_name="review_ready",
            link_path=f"job/{job_id}",
            variables={"client_name": name},
            now=context.now,
        )

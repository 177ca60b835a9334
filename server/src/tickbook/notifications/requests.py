"""Emails to a client's portal members about requests."""

from datetime import date, datetime, timedelta
from uuid import UUID

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from tickbook.auth.context import Context
from tickbook.core.clock import to_local_date
from tickbook.firms.models import Firm
from tickbook.members.models import Member
from tickbook.notifications.recipients import find_portal_recipients, notify_member
from tickbook.requests.models import ClientRequest, RequestState


def _format_date(value: date) -> str:
    return f"{value:%A, %B} {value.day}"


async def notify_new_request(context: Context, request: ClientRequest) -> None:
    session = context.session
    firm = await session.get_one(Firm, request.firm_id)
    for member in await find_portal_recipients(
        session, request.client_id, Member.notify_new_request
    ):
        notify_member(
            session,
            member,
            subject=f"New request from {firm.name}",
            template_name="new_request",
            variables={
                "author_name": context.caller.display_name,
                "firm_name": firm.name,
                "due_date": request.due_date and _format_date(request.due_date),
            },
            now=context.now,
        )


async def notify_due_requests(session: AsyncSession, now: datetime) -> None:
    """Remind each client, in one email, of the open requests that have fallen due."""
    rows = await session.execute(
        select(ClientRequest, Firm)
        .join(Firm)
        .where(
            ClientRequest.state == RequestState.OPEN,
            ~ClientRequest.reminder_sent,
            # No time zone is more than a day ahead of UTC.
            ClientRequest.due_date <= now.date() + timedelta(days=1),
        )
        .with_for_update(of=ClientRequest, skip_locked=True, key_share=True)
    )
    counts: dict[tuple[UUID, str], int] = {}
    for request, firm in rows:
        if request.due_date and request.due_date <= to_local_date(now, firm.time_zone):
            request.reminder_sent = True
            key = (request.client_id, firm.name)
            counts[key] = counts.get(key, 0) + 1
    for (client_id, firm_name), request_count in counts.items():
        for member in await find_portal_recipients(session, client_id, Member.notify_request_due):
            notify_member(
                session,
                member,
                subject=f"Reminder: {firm_name} is waiting for your answer",
                template_name="request_due",
                variables={"firm_name": firm_name, "request_count": request_count},
                now=now,
            )

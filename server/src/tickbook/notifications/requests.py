"""Emails to a client's portal members about requests."""

from collections import Counter
from datetime import date, datetime, time, timedelta
from uuid import UUID
from zoneinfo import ZoneInfo

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from tickbook.auth.context import Context
from tickbook.firms.models import Firm
from tickbook.members.models import Member
from tickbook.notifications.recipients import find_portal_recipients, notify_member
from tickbook.requests.models import ClientRequest, RequestState

REMINDER_TIME = time(8)
"""On the due date, in the firm's time zone."""

MIN_REMINDER_DELAY = timedelta(hours=4)
"""From a request's creation, so that a reminder never directly follows the first email."""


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
            link_path=f"thread/{request.thread_id}",
            variables={
                "author_name": context.caller.display_name,
                "firm_name": firm.name,
                "due_date": request.due_date and _format_date(request.due_date),
            },
            now=context.now,
        )


def _is_reminder_due(request: ClientRequest, time_zone: str, now: datetime) -> bool:
    return request.due_date is not None and now >= max(
        datetime.combine(request.due_date, REMINDER_TIME, ZoneInfo(time_zone)),
        request.created_at + MIN_REMINDER_DELAY,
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
    counts: Counter[tuple[UUID, UUID, str]] = Counter()
    for request, firm in rows:
        if _is_reminder_due(request, firm.time_zone, now):
            request.reminder_sent = True
            counts[request.client_id, request.thread_id, firm.name] += 1
    for (client_id, thread_id, firm_name), request_count in counts.items():
        for member in await find_portal_recipients(session, client_id, Member.notify_request_due):
            notify_member(
                session,
                member,
                subject=f"Reminder: {firm_name} is waiting for your answer",
                template_name="request_due",
                link_path=f"thread/{thread_id}",
                variables={"firm_name": firm_name, "request_count": request_count},
                now=now,
            )

"""Reading and creating threads."""

from typing import Any
from uuid import UUID

from sqlalchemy import ColumnElement, Row, Select, func, literal_column, select
from sqlalchemy.orm import aliased

from tickbook.auth.context import Context
from tickbook.auth.sessions import Caller
from tickbook.clients.models import Client
from tickbook.core.errors import InvalidInputError, NotFoundError
from tickbook.firms.models import Firm
from tickbook.jobs.models import Job
from tickbook.members.models import Member, Role
from tickbook.threads.access import IS_PORTAL_MEMBER, IS_STAFF_MEMBER, select_visible_threads
from tickbook.threads.models import Message, ReadMark, Thread, ThreadKind
from tickbook.threads.participants import add_participants, read_active_staff_names
from tickbook.threads.read_marks import LAST_READ_SEQUENCE, build_unread_count, match_read_mark
from tickbook.threads.schemas import MessagePreview, ThreadCreate, ThreadRead

ThreadRow = Row[*tuple[Any, ...]]
ThreadSelect = Select[*tuple[Any, ...]]

_PREVIEW_LENGTH = 200
NAME_KEY = func.coalesce(Client.name_key, "")
SUBJECT_CLIENT_ID = func.coalesce(Thread.client_id, Thread.job_client_id)
_author = aliased(Member)


def _build_uid_array(condition: ColumnElement[bool]) -> ColumnElement[list[UUID]]:
    return func.array(select(Member.uid).where(condition).correlate(Thread).scalar_subquery())


_STAFF_UIDS = _build_uid_array(IS_STAFF_MEMBER)
_PORTAL_UIDS = _build_uid_array(IS_PORTAL_MEMBER)


def select_thread_rows(caller: Caller) -> ThreadSelect:
    is_client = caller.role is Role.CLIENT
    title = (
        select(Firm.name).where(Firm.id == caller.firm_id).scalar_subquery()
        if is_client
        else func.coalesce(Thread.title, Job.title, Client.name)
    )
    return (
        select_visible_threads(caller)
        .with_only_columns(
            Thread.id,
            Thread.firm_id,
            Thread.kind,
            Thread.client_id,
            Thread.job_id,
            Thread.last_message_at,
            Thread.last_sequence,
            title.label("title"),
            Client.name.label("client_name"),
            NAME_KEY.label("name_key"),
            (literal_column("'{}'::uuid[]") if is_client else _STAFF_UIDS).label("staff_uids"),
            _PORTAL_UIDS.label("portal_uids"),
            Message.kind.label("message_kind"),
            Message.author_uid,
            _author.display_name.label("author_name"),
            func.left(Message.body, _PREVIEW_LENGTH).label("preview"),
            LAST_READ_SEQUENCE.label("last_read_sequence"),
            build_unread_count(caller).label("unread_count"),
        )
        .outerjoin_from(Thread, Job, Job.id == Thread.job_id)
        .outerjoin(Client, Client.id == SUBJECT_CLIENT_ID)
        .outerjoin(
            Message, (Message.thread_id == Thread.id) & (Message.sequence == Thread.last_sequence)
        )
        .outerjoin(_author, _author.uid == Message.author_uid)
        .outerjoin(ReadMark, match_read_mark(caller.uid))
    )


def build_thread(row: ThreadRow) -> ThreadRead:
    last_message = row.message_kind and MessagePreview(
        kind=row.message_kind,
        author_uid=row.author_uid,
        author_name=row.author_name,
        body=row.preview,
    )
    return ThreadRead(
        **row._asdict(),
        member_uids=[*row.staff_uids, *row.portal_uids],
        has_portal_member=bool(row.portal_uids),
        last_message=last_message,
    )


async def read_thread(context: Context, thread_id: UUID) -> ThreadRead:
    statement = select_thread_rows(context.caller).where(Thread.id == thread_id)
    row = (await context.session.execute(statement)).first()
    if row is None:
        raise NotFoundError("Thread", thread_id)
    return build_thread(row)


async def create_thread(context: Context, body: ThreadCreate) -> ThreadRead:
    staff_names = await read_active_staff_names(context)
    for uid in body.member_uids:
        if uid not in staff_names:
            message = f"memberUids contains {uid}, which is not an active staff member"
            raise InvalidInputError("invalid_member", message, field="memberUids")
    context.session.add(
        Thread(
            id=body.id,
            firm_id=context.caller.firm_id,
            kind=ThreadKind.INTERNAL,
            title=body.title,
            last_message_at=context.now,
        )
    )
    await context.session.flush()
    await add_participants(context, body.id, {context.caller.uid, *body.member_uids})
    return await read_thread(context, body.id)

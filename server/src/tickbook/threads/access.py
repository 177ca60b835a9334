"""Who may open a thread, and who its members are."""

from uuid import UUID

from sqlalchemy import ColumnElement, CompoundSelect, Select, any_, func, select, union
from sqlalchemy.orm import aliased

from tickbook.auth.context import Context
from tickbook.auth.sessions import Caller
from tickbook.core.errors import NotFoundError
from tickbook.jobs.models import Job
from tickbook.members.models import Member, Role
from tickbook.threads.models import Thread, ThreadKind, ThreadParticipant


def match_thread_owner(firm_id: UUID, client_id: UUID | None) -> ColumnElement[bool]:
    """Build the condition for the threads of a firm or, given `client_id`, of that one client."""
    is_in_firm = Thread.firm_id == firm_id
    return is_in_firm if client_id is None else is_in_firm & (Thread.client_id == client_id)


def select_visible_threads(caller: Caller) -> Select[Thread]:
    return select(Thread).where(match_thread_owner(caller.firm_id, caller.client_id))


async def _fetch_thread(context: Context, statement: Select[Thread], thread_id: UUID) -> Thread:
    thread = await context.session.scalar(statement.where(Thread.id == thread_id))
    if thread is None:
        raise NotFoundError("Thread", thread_id)
    return thread


async def get_thread(context: Context, thread_id: UUID) -> Thread:
    return await _fetch_thread(context, select_visible_threads(context.caller), thread_id)


async def lock_thread(context: Context, thread_id: UUID) -> Thread:
    """Serialize the thread's messages, read marks and requests until the transaction ends."""
    statement = (
        select_visible_threads(context.caller)
        .with_for_update(key_share=True)
        .execution_options(populate_existing=True)
    )
    return await _fetch_thread(context, statement, thread_id)


def _select_staff_member_uids() -> CompoundSelect[UUID | None]:
    job, admin = aliased(Job), aliased(Member)
    participants = select(ThreadParticipant.uid).where(ThreadParticipant.thread_id == Thread.id)
    admins = select(admin.uid).where(
        Thread.kind == ThreadKind.CLIENT, admin.firm_id == Thread.firm_id, admin.role == Role.ADMIN
    )
    job_people = [
        select(person_uid).where(job_condition)
        for person_uid in (job.assignee_uid, job.reviewer_uid)
        for job_condition in (job.id == Thread.job_id, job.client_id == Thread.client_id)
    ]
    return union(
        *(
            part.correlate_except(ThreadParticipant, admin, job)
            for part in (participants, admins, *job_people)
        )
    )


# `= ANY(ARRAY(...))` looks members up by key, where a correlated `IN` would test every member.
IS_STAFF_MEMBER: ColumnElement[bool] = Member.active & (
    Member.uid == any_(func.array(_select_staff_member_uids().scalar_subquery()))
)
"""`Member` is staff whose unread count a message in the enclosing query's `Thread` raises."""

IS_PORTAL_MEMBER: ColumnElement[bool] = Member.active & (Member.client_id == Thread.client_id)
"""`Member` signs in for the client of the enclosing query's `Thread`."""

"""Sending and closing requests. Each write locks the client's thread first, and jobs after it."""

from uuid import UUID, uuid4

from sqlalchemy import func, select

from tickbook.auth.context import Context
from tickbook.core.errors import ConflictError, InvalidInputError, NotFoundError
from tickbook.events.publisher import EventType, publish_event
from tickbook.jobs.awaiting_client import resume_awaiting_jobs
from tickbook.jobs.editing import update_job
from tickbook.jobs.enums import CLOSED_STATUSES, JobStatus
from tickbook.jobs.models import Job
from tickbook.jobs.queries import lock_job
from tickbook.jobs.schemas import JobUpdate
from tickbook.members.models import Role
from tickbook.notifications.requests import notify_new_request
from tickbook.requests.models import ClientRequest, RequestState
from tickbook.requests.queries import build_request_visibility, read_request
from tickbook.requests.schemas import RequestAnswer, RequestCreate, RequestRead
from tickbook.threads.access import lock_thread
from tickbook.threads.messages import append_message
from tickbook.threads.models import Message, MessageKind, ReadMark, Thread
from tickbook.threads.read_marks import advance_read_mark


async def _publish_request(context: Context, request: ClientRequest) -> RequestRead:
    await publish_event(context.session, EventType.REQUEST_UPDATED, request.firm_id, [request.id])
    return await read_request(context, request.id)


async def _lock_client_job(context: Context, job_id: UUID, client_id: UUID) -> Job:
    job = await lock_job(context, job_id)
    if job.client_id != client_id:
        message = f"jobId {job_id} is not a job of client {client_id}"
        raise InvalidInputError("job_client_mismatch", message, field="jobId")
    return job


async def create_request(context: Context, body: RequestCreate) -> RequestRead:
    thread = await lock_thread(context, body.thread_id)
    if thread.client_id is None:
        message = f"threadId {thread.id} is an internal thread"
        raise InvalidInputError("client_thread_required", message, field="threadId")
    job = await _lock_client_job(context, body.job_id, thread.client_id) if body.job_id else None
    request = ClientRequest(
        id=body.id,
        firm_id=thread.firm_id,
        thread_id=thread.id,
        client_id=thread.client_id,
        job_id=body.job_id,
        author_uid=context.caller.uid,
        question=body.question,
        due_date=body.due_date,
        state=RequestState.OPEN,
        created_at=context.now,
    )
    context.session.add(request)
    await context.session.flush()
    # The message shares the request's id, so that the app can match its queued copy to either.
    await append_message(
        context, thread, request.id, request.question, MessageKind.REQUEST, request.id
    )
    if job is not None and body.set_awaiting_client and job.status not in CLOSED_STATUSES:
        await update_job(context, job.id, JobUpdate(status=JobStatus.AWAITING_CLIENT))
    await notify_new_request(context, request)
    return await _publish_request(context, request)


async def _lock_open_request(context: Context, request_id: UUID) -> tuple[Thread, ClientRequest]:
    statement = select(ClientRequest).where(
        build_request_visibility(context.caller), ClientRequest.id == request_id
    )
    thread_id = await context.session.scalar(statement.with_only_columns(ClientRequest.thread_id))
    if thread_id is None:
        raise NotFoundError("Request", request_id)
    thread = await lock_thread(context, thread_id)
    request = (await context.session.scalars(statement)).one()
    if request.state is not RequestState.OPEN:
        raise ConflictError("request_closed", f"Request {request_id} is {request.state}")
    return thread, request


async def _close_request(
    context: Context, request: ClientRequest, state: RequestState
) -> RequestRead:
    request.state = state
    await context.session.flush()
    await resume_awaiting_jobs(context, request)
    return await _publish_request(context, request)


async def _mark_answered_requests_read(context: Context, thread: Thread) -> None:
    """Advance the caller's read mark up to the first unread message that they have not answered."""
    uid = context.caller.uid
    last_read_sequence = select(ReadMark.last_read_sequence).where(
        ReadMark.thread_id == thread.id, ReadMark.uid == uid
    )
    first_unread_sequence = await context.session.scalar(
        select(Message.sequence)
        .outerjoin(ClientRequest, ClientRequest.id == Message.request_id)
        .where(
            Message.thread_id == thread.id,
            Message.sequence > func.coalesce(last_read_sequence.scalar_subquery(), 0),
            Message.author_uid != uid,
            ClientRequest.answered_by.is_distinct_from(uid),
        )
        .order_by(Message.sequence)
        .limit(1)
    )
    sequence = thread.last_sequence if first_unread_sequence is None else first_unread_sequence - 1
    await advance_read_mark(context, thread, sequence)


async def answer_request(context: Context, request_id: UUID, body: RequestAnswer) -> RequestRead:
    thread, request = await _lock_open_request(context, request_id)
    await append_message(context, thread, uuid4(), body.answer, MessageKind.ANSWER, request.id)
    request.answer = body.answer
    request.answered_at = context.now
    request.answered_by = context.caller.uid
    answered_request = await _close_request(context, request, RequestState.ANSWERED)
    if context.caller.role is Role.CLIENT:
        # A client can answer from their home screen, without opening the thread.
        await _mark_answered_requests_read(context, thread)
    return answered_request


async def withdraw_request(context: Context, request_id: UUID) -> RequestRead:
    _, request = await _lock_open_request(context, request_id)
    return await _close_request(context, request, RequestState.WITHDRAWN)

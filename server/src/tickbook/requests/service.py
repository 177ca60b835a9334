"""Sending and closing requests. Each write locks the client's thread first, and jobs after it."""

from uuid import UUID, uuid4

from tickbook.auth.context import Context
from tickbook.core.errors import ConflictError, InvalidInputError, NotFoundError
from tickbook.events.publisher import EventType, publish_event
from tickbook.jobs.enums import JobStatus
from tickbook.jobs.queries import lock_job
from tickbook.jobs.schemas import JobUpdate
from tickbook.jobs.service import resume_awaiting_jobs, update_job
from tickbook.notifications.requests import notify_new_request
from tickbook.requests.models import ClientRequest, RequestState
from tickbook.requests.queries import read_request, select_visible_requests
from tickbook.requests.schemas import RequestAnswer, RequestCreate, RequestRead
from tickbook.threads.access import lock_thread
from tickbook.threads.messages import append_message
from tickbook.threads.models import MessageKind, Thread


async def _publish_request(context: Context, request: ClientRequest) -> RequestRead:
    await publish_event(context.session, EventType.REQUEST_UPDATED, request.firm_id, [request.id])
    return await read_request(context, request.id)


async def _check_job_client(context: Context, job_id: UUID, client_id: UUID) -> None:
    job = await lock_job(context, job_id)
    if job.client_id != client_id:
        message = f"jobId {job_id} is not a job of client {client_id}"
        raise InvalidInputError("job_client_mismatch", message, field="jobId")


async def create_request(context: Context, body: RequestCreate) -> RequestRead:
    thread = await lock_thread(context, body.thread_id)
    if thread.client_id is None:
        message = f"threadId {thread.id} is an internal thread"
        raise InvalidInputError("client_thread_required", message, field="threadId")
    if body.job_id is not None:
        await _check_job_client(context, body.job_id, thread.client_id)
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
    if body.job_id is not None and body.set_awaiting_client:
        await update_job(context, body.job_id, JobUpdate(status=JobStatus.AWAITING_CLIENT))
    await notify_new_request(context, request)
    return await _publish_request(context, request)


async def _lock_open_request(context: Context, request_id: UUID) -> tuple[Thread, ClientRequest]:
    statement = select_visible_requests(context.caller).where(ClientRequest.id == request_id)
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


async def answer_request(context: Context, request_id: UUID, body: RequestAnswer) -> RequestRead:
    thread, request = await _lock_open_request(context, request_id)
    await append_message(context, thread, uuid4(), body.answer, MessageKind.ANSWER, request.id)
    request.answer = body.answer
    request.answered_at = context.now
    request.answered_by = context.caller.uid
    return await _close_request(context, request, RequestState.ANSWERED)


async def withdraw_request(context: Context, request_id: UUID) -> RequestRead:
    _, request = await _lock_open_request(context, request_id)
    return await _close_request(context, request, RequestState.WITHDRAWN)

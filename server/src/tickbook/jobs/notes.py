"""A job's dated notes, which only staff see."""

from datetime import datetime
from uuid import UUID, uuid4

from pydantic import TypeAdapter
from sqlalchemy import select, tuple_

from tickbook.auth.context import Context
from tickbook.core.errors import ForbiddenError, NotFoundError
from tickbook.core.pagination import PageQuery, decode_cursor, split_page
from tickbook.core.schemas import Page
from tickbook.jobs.models import JobNote
from tickbook.jobs.queries import check_job_visible, lock_job, read_job
from tickbook.jobs.saving import touch_job
from tickbook.jobs.schemas import JobRead, NoteCreate, NoteRead, NoteResult
from tickbook.members.models import Member

_SORT_KEY_ADAPTER = TypeAdapter(tuple[datetime, UUID])


async def list_notes(context: Context, job_id: UUID, query: PageQuery) -> Page[NoteRead]:
    await check_job_visible(context, job_id)
    statement = (
        select(JobNote.__table__, Member.display_name.label("author_name"))
        .join(Member, Member.uid == JobNote.author_uid)
        .where(JobNote.job_id == job_id)
        .order_by(JobNote.created_at.desc(), JobNote.id.desc())
        .limit(query.limit + 1)
    )
    if query.cursor:
        sort_key = decode_cursor(query.cursor, _SORT_KEY_ADAPTER)
        statement = statement.where(tuple_(JobNote.created_at, JobNote.id) < sort_key)
    rows = (await context.session.execute(statement)).all()
    page_rows, next_cursor = split_page(rows, query.limit, lambda row: (row.created_at, row.id))
    return Page(items=[NoteRead.model_validate(row) for row in page_rows], next_cursor=next_cursor)


async def create_note(context: Context, job_id: UUID, body: NoteCreate) -> NoteResult:
    job = await lock_job(context, job_id)
    note = JobNote(
        id=body.id or uuid4(),
        job_id=job.id,
        author_uid=context.caller.uid,
        body=body.body,
        created_at=context.now,
    )
    context.session.add(note)
    await touch_job(context, job)
    return NoteResult(
        id=note.id,
        job_id=note.job_id,
        author_uid=note.author_uid,
        author_name=context.caller.display_name,
        body=note.body,
        created_at=note.created_at,
        job=await read_job(context, job.id),
    )


async def delete_note(context: Context, job_id: UUID, note_id: UUID) -> JobRead:
    job = await lock_job(context, job_id)
    note = await context.session.get(JobNote, note_id)
    if note is None or note.job_id != job.id:
        raise NotFoundError("Note", note_id)
    if note.author_uid != context.caller.uid and not context.is_admin:
        message = f"Only its author or an admin can delete note {note_id}"
        raise ForbiddenError("not_note_author", message)
    await context.session.delete(note)
    await touch_job(context, job)
    return await read_job(context, job.id)

from datetime import date
from uuid import uuid4

from httpx import ASGITransport, AsyncClient

from tickbook.auth.sessions import create_session_token
from tickbook.clients.models import Client, ClientKind
from tickbook.firms.models import Firm
from tickbook.jobs.enums import JobStatus, JobType
from tickbook.jobs.models import Job, Step
from tickbook.members.models import Member, Role
from tickbook.templates.models import Template
from tickbook.threads.models import Thread, ThreadKind
from tickbook.time_entries.models import TimeEntry

DEFAULT_STEPS = [
    {"title": "Collect documents", "needs_review": False},
    {"title": "Prepare return", "needs_review": False},
    {"title": "Review return", "needs_review": True},
]


class Actor(AsyncClient):
    """An HTTP client that is signed in as `member`."""

    def __init__(self, app, member, token):
        super().__init__(
            transport=ASGITransport(app),
            base_url="http://test",
            headers={"Authorization": f"Bearer {token}"},
        )
        self.member = member
        self.uid = str(member.uid)
        self.token = token


class Factory:
    """Inserts committed rows. Keyword arguments override the defaults."""

    def __init__(self, app):
        self.app = app

    @property
    def now(self):
        return self.app.state.clock()

    async def insert(self, *rows):
        async with self.app.state.session_factory.begin() as session:
            for row in rows:
                session.add(row)
                await session.flush()
        return rows[0]

    async def create_firm(self, **fields):
        defaults = {"name": "Okafor & Chen CPAs", "time_zone": "America/Chicago"}
        return await self.insert(Firm(created_at=self.now, **defaults | fields))

    async def create_actor(self, firm, role="staff", **fields):
        defaults = {"display_name": "Alex Kim", "email": f"{uuid4().hex}@example.com"}
        member = Member(firm_id=firm.id, role=Role(role), created_at=self.now, **defaults | fields)
        return await self.sign_in(await self.insert(member))

    async def sign_in(self, member):
        async with self.app.state.session_factory.begin() as session:
            signing_key = self.app.state.signing_key
            token = await create_session_token(session, signing_key, member.uid, self.now)
        return Actor(self.app, member, token)

    async def create_client(self, firm, **fields):
        defaults = {"id": uuid4(), "name": "Harbor Light Bakery", "kind": ClientKind.BUSINESS}
        client = Client(firm_id=firm.id, created_at=self.now, **defaults | fields)
        thread = Thread(firm_id=firm.id, kind=ThreadKind.CLIENT, client_id=client.id)
        return await self.insert(client, thread)

    async def create_template(self, firm, **fields):
        defaults = {"name": "Return", "job_type": JobType.INDIVIDUAL_RETURN, "steps": DEFAULT_STEPS}
        return await self.insert(Template(firm_id=firm.id, **defaults | fields))

    async def create_job(self, client, assignee, reviewer=None, steps=DEFAULT_STEPS, **fields):
        defaults = {
            "id": uuid4(),
            "title": "2026 Individual return",
            "job_type": JobType.INDIVIDUAL_RETURN,
            "tax_year": 2026,
            "due_date": date(2027, 4, 15),
            "status": JobStatus.NOT_STARTED,
            "created_at": self.now,
            "updated_at": self.now,
        }
        job = Job(
            firm_id=client.firm_id,
            client_id=client.id,
            assignee_uid=assignee.member.uid,
            reviewer_uid=reviewer.member.uid if reviewer else None,
            steps=[Step(order=order, **step) for order, step in enumerate(steps)],
            **defaults | fields,
        )
        thread = Thread(firm_id=client.firm_id, kind=ThreadKind.INTERNAL, job_id=job.id)
        return await self.insert(job, thread)

    async def create_time_entry(self, job, actor, **fields):
        defaults = {"date": date(2027, 3, 1), "minutes": 45, "note": "", "created_at": self.now}
        return await self.insert(
            TimeEntry(job_id=job.id, uid=actor.member.uid, **defaults | fields)
        )

"""Seeds the demo firm unless it exists, and prints its logins."""

import asyncio

from fastapi import FastAPI
from httpx import ASGITransport, AsyncClient
from sqlalchemy import delete, select
from sqlalchemy.ext.asyncio import AsyncConnection

from tickbook.app import create_app
from tickbook.core.clock import get_system_time
from tickbook.emails.models import OutboxEmail
from tickbook.members.models import Member
from tickbook_dev.clock import ManualClock
from tickbook_dev.demo import members
from tickbook_dev.demo.clients import create_clients
from tickbook_dev.demo.conversations import create_conversations
from tickbook_dev.demo.firm import FIRM_NAME, DemoFirm
from tickbook_dev.demo.jobs import create_jobs
from tickbook_dev.demo.members import LOGINS

_ROLE_LABELS = {"admin": "admin", "manager": "staff", "preparer": "staff", "client": "client"}
_SELECT_DEMO_FIRM_ID = select(Member.firm_id).where(Member.email == LOGINS["admin"]["email"])


async def seed_demo_firm(app: FastAPI, connection: AsyncConnection) -> None:
    """Seed within the transaction of `connection`, so that an interrupted run leaves nothing."""
    app.state.session_factory.configure(bind=connection)
    app.state.clock = clock = ManualClock(get_system_time())
    async with AsyncClient(transport=ASGITransport(app), base_url="http://demo") as http:
        firm = DemoFirm(http, clock, clock.now)
        await members.create_firm_with_staff(firm, connection)
        await create_clients(firm)
        await members.create_portal_members(firm, connection)
        await create_jobs(firm)
        await create_conversations(firm)
        await members.disable_former_member(firm)
        # The history's emails count as delivered. Only the pending invites reach the mail sink.
        await connection.execute(
            delete(OutboxEmail).where(OutboxEmail.firm_id.in_(_SELECT_DEMO_FIRM_ID))
        )
        await members.send_pending_invites(firm)


def print_logins() -> None:
    print(f"\nTest logins at {FIRM_NAME}, all with the password {LOGINS['password']}")
    for key, role_label in _ROLE_LABELS.items():
        print(f"  {LOGINS[key]['email']:<18}{role_label:<8}{LOGINS[key]['displayName']}")


async def main() -> None:
    app = create_app()
    async with app.state.engine.begin() as connection:
        if await connection.scalar(_SELECT_DEMO_FIRM_ID) is None:
            print("Creating the demo firm...", flush=True)
            await seed_demo_firm(app, connection)
    await app.state.engine.dispose()
    print_logins()


asyncio.run(main())

"""The demo firm's members, who join through real invites."""

import json
import re
from pathlib import Path

from sqlalchemy import delete
from sqlalchemy.ext.asyncio import AsyncConnection

from tickbook.emails.models import OutboxEmail
from tickbook_dev.demo.firm import (
    FIRM_NAME,
    HISTORY_DAY_COUNT,
    TIME_ZONE,
    DemoFirm,
    DemoMember,
    Json,
)

# The screenshot scenarios read the same file.
LOGINS: Json = json.loads(Path(__file__).with_name("logins.json").read_text(encoding="utf-8"))

_STAFF = [
    LOGINS["manager"],
    LOGINS["preparer"],
    {"displayName": "Priya Raman", "email": "priya@example.com"},
    {"displayName": "Luis Ortega", "email": "luis@example.com"},
]
_PORTAL_MEMBERS_BY_CLIENT = {
    "Harbor Light Bakery": LOGINS["client"],
    "Elena Vasquez": {"displayName": "Elena Vasquez", "email": "elena@example.com"},
}


def _store_session(firm: DemoFirm, session: Json) -> None:
    first_name = session["member"]["displayName"].split()[0]
    firm.members[first_name] = DemoMember(session["member"]["uid"], session["token"])


async def _send_invite(firm: DemoFirm, email: str, client_name: str | None = None) -> None:
    body = {"email": email, "role": "staff"}
    if client_name:
        body |= {"role": "client", "clientId": firm.clients[client_name]["id"]}
    await firm.send_request("Dan", "POST", "/invites", body)


async def _accept_invite(firm: DemoFirm, connection: AsyncConnection, person: Json) -> None:
    text_body = await connection.scalar(
        delete(OutboxEmail)
        .where(OutboxEmail.recipient == person["email"])
        .returning(OutboxEmail.text_body)
    )
    [code] = re.findall(r"Code: (\w+)", text_body or "")
    body = {"code": code, "password": LOGINS["password"], "displayName": person["displayName"]}
    _store_session(firm, await firm.send_request(None, "POST", "/invites/accept", body))


async def create_firm_with_staff(firm: DemoFirm, connection: AsyncConnection) -> None:
    firm.clock.now = firm.get_working_instant(-HISTORY_DAY_COUNT)
    owner = LOGINS["admin"] | {"password": LOGINS["password"]}
    body = {"name": FIRM_NAME, "timeZone": TIME_ZONE.key, "owner": owner}
    _store_session(firm, await firm.send_request(None, "POST", "/firms", body))
    for person in _STAFF:
        await _send_invite(firm, person["email"])
        await _accept_invite(firm, connection, person)


async def create_portal_members(firm: DemoFirm, connection: AsyncConnection) -> None:
    for client_name, person in _PORTAL_MEMBERS_BY_CLIENT.items():
        await _send_invite(firm, person["email"], client_name)
        await _accept_invite(firm, connection, person)


async def disable_former_member(firm: DemoFirm) -> None:
    await firm.send_request(
        "Dan", "PATCH", f"/members/{firm.members['Luis'].uid}", {"active": False}
    )


async def send_pending_invites(firm: DemoFirm) -> None:
    firm.clock.now = firm.get_working_instant(-2)
    await _send_invite(firm, "noor@example.com")
    await _send_invite(firm, firm.clients["Copper Kettle Café"]["email"], "Copper Kettle Café")

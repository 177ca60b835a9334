from contextlib import aclosing

import psycopg
import pytest

from tests.accounts import PASSWORD
from tickbook.events.publisher import CHANNEL, Event, EventType


@pytest.fixture
async def receive_changed_uids(settings):
    """Listen for events, and return a function that awaits the ids of the next access change."""
    database_url = str(settings.database_url)
    async with await psycopg.AsyncConnection.connect(database_url, autocommit=True) as connection:
        await connection.execute(f"LISTEN {CHANNEL}")

        async def receive_uids():
            async with aclosing(connection.notifies(timeout=30)) as notifications:
                async for notification in notifications:
                    event = Event.model_validate_json(notification.payload)
                    if event.type is EventType.MEMBER_ACCESS_CHANGED:
                        return event.ids
            return []

        yield receive_uids


@pytest.mark.parametrize(
    ("actor_name", "method", "path", "body"),
    [
        ("employee", "POST", "/auth/logout", None),
        ("employee", "POST", "/me/delete", {"password": PASSWORD}),
        (
            "employee",
            "POST",
            "/auth/change-password",
            {"currentPassword": PASSWORD, "newPassword": "a new password"},
        ),
        ("owner", "PATCH", "/members/{uid}", {"active": False}),
        ("owner", "PATCH", "/members/{uid}", {"role": "admin"}),
        ("owner", "POST", "/members/{uid}/reset-two-step", None),
        ("owner", "POST", "/firm/delete", {"password": PASSWORD, "name": "Okafor & Chen CPAs"}),
    ],
)
async def test_access_change_is_published(
    receive_changed_uids, owner, employee, actor_name, method, path, body
):
    actor = {"owner": owner, "employee": employee}[actor_name]

    await actor.request(method, path.format(uid=employee.uid), json=body)

    assert employee.member.uid in await receive_changed_uids()


async def test_client_deletion_is_published_for_its_portal_members(
    receive_changed_uids, admin, client, portal_user
):
    await admin.delete(f"/clients/{client.id}")

    assert await receive_changed_uids() == [portal_user.member.uid]

import psycopg
import pytest

from tests.accounts import PASSWORD
from tickbook.events.publisher import CHANNEL, Event, EventType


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
    settings, owner, employee, actor_name, method, path, body
):
    actor = {"owner": owner, "employee": employee}[actor_name]
    async with await psycopg.AsyncConnection.connect(
        str(settings.database_url), autocommit=True
    ) as connection:
        await connection.execute(f"LISTEN {CHANNEL}")
        await actor.request(method, path.format(uid=employee.uid), json=body)
        [notification] = [item async for item in connection.notifies(timeout=30, stop_after=1)]
    event = Event.model_validate_json(notification.payload)
    assert event.type is EventType.MEMBER_ACCESS_CHANGED
    assert employee.member.uid in event.ids

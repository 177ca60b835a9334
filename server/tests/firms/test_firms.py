import pytest

from tests.accounts import create_firm
from tests.responses import get_error


async def test_owner_of_a_new_firm_is_its_admin(anonymous):
    session = (await create_firm(anonymous)).json()
    assert session["member"]["role"] == "admin"
    assert session["member"]["firmId"] == session["firm"]["id"]


async def test_new_firm_has_starter_templates(anonymous):
    token = (await create_firm(anonymous)).json()["token"]
    response = await anonymous.get("/templates", headers={"Authorization": f"Bearer {token}"})
    assert len(response.json()["items"]) == 10


async def test_taken_email_is_a_field_error(anonymous, preparer):
    response = await create_firm(anonymous, preparer.member.email.upper())
    assert get_error(response) == (409, "email_taken")
    assert response.json()["fieldErrors"][0]["field"] == "owner.email"


@pytest.mark.parametrize("time_zone", ["Mars/Olympus", "America", "america/chicago", ""])
async def test_unknown_time_zone_is_refused(anonymous, time_zone):
    response = await create_firm(anonymous, time_zone=time_zone)
    assert response.json()["fieldErrors"][0]["field"] == "timeZone"


async def test_time_zone_list_starts_with_the_main_us_zones(anonymous):
    items = (await anonymous.get("/time-zones")).json()["items"]
    assert items[:2] == [
        {"id": "America/New_York", "description": "United States, Eastern (most areas)"},
        {"id": "America/Chicago", "description": "United States, Central (most areas)"},
    ]


@pytest.mark.parametrize(
    ("time_zone", "offset_minutes", "next_change"),
    [
        ("America/Chicago", -360, {"at": "2027-03-14T08:00:00Z", "utcOffsetMinutes": -300}),
        ("Australia/Sydney", 660, {"at": "2027-04-03T16:00:00Z", "utcOffsetMinutes": 600}),
        ("America/Phoenix", -420, None),
        ("Asia/Calcutta", 330, None),
    ],
)
async def test_firm_states_its_utc_offsets(admin, time_zone, offset_minutes, next_change):
    firm = (await admin.patch("/firm", json={"timeZone": time_zone})).json()["firm"]
    assert (firm["utcOffsetMinutes"], firm["nextOffsetChange"]) == (offset_minutes, next_change)


async def test_renamed_firm_shows_to_its_members(admin, portal_user):
    await admin.patch("/firm", json={"name": "Chen CPAs"})
    assert (await portal_user.get("/me")).json()["firm"]["name"] == "Chen CPAs"


async def test_staff_cannot_change_the_firm(preparer):
    assert (await preparer.patch("/firm", json={"name": "Chen CPAs"})).status_code == 403

import asyncio

import pytest

from tests.accounts import PASSWORD, get_password_hash, log_in
from tests.responses import get_error


async def list_uids(actor, **params):
    return [item["uid"] for item in (await actor.get("/members", params=params)).json()["items"]]


@pytest.mark.usefixtures("portal_user", "other_admin")
async def test_list_holds_the_firms_staff_by_name(admin, preparer, reviewer):
    await admin.patch(f"/members/{reviewer.uid}", json={"active": False})
    assert await list_uids(preparer) == [admin.uid, reviewer.uid, preparer.uid]


async def test_list_is_paged(admin, preparer):
    first_page = (await admin.get("/members", params={"limit": 1})).json()
    assert await list_uids(admin, cursor=first_page["nextCursor"]) == [preparer.uid]


async def test_list_by_client_holds_its_portal_members(admin, other_admin, client, portal_user):
    assert await list_uids(admin, clientId=str(client.id)) == [portal_user.uid]
    assert await list_uids(other_admin, clientId=str(client.id)) == []


async def test_promotion_applies_to_the_current_session(admin, preparer):
    await admin.patch(f"/members/{preparer.uid}", json={"role": "admin"})
    assert (await preparer.patch("/firm", json={"name": "Renamed"})).status_code == 200


async def test_staff_cannot_change_a_member(preparer):
    response = await preparer.patch(f"/members/{preparer.uid}", json={"role": "admin"})
    assert response.status_code == 403


async def test_client_cannot_become_staff(admin, portal_user):
    response = await admin.patch(f"/members/{portal_user.uid}", json={"role": "staff"})
    assert get_error(response) == (409, "client_role_fixed")


async def test_enabling_does_not_restore_revoked_sessions(anonymous, admin, employee):
    await admin.patch(f"/members/{employee.uid}", json={"active": False})
    await admin.patch(f"/members/{employee.uid}", json={"active": True})
    assert get_error(await employee.get("/me")) == (401, "invalid_session")
    assert (await log_in(anonymous, employee.member.email)).status_code == 200


@pytest.mark.parametrize("changes", [{"active": False}, {"role": "staff"}])
async def test_last_admin_stays(admin, changes):
    response = await admin.patch(f"/members/{admin.uid}", json=changes)
    assert get_error(response) == (409, "last_admin")


async def test_one_admin_stays_when_all_step_down_at_once(factory, firm):
    admins = [await factory.create_actor(firm, role="admin") for _ in range(6)]
    responses = await asyncio.gather(
        *(admin.patch(f"/members/{admin.uid}", json={"role": "staff"}) for admin in admins)
    )
    assert sorted(response.status_code for response in responses) == [200] * 5 + [409]


async def test_profile_update_changes_only_the_given_fields(portal_user):
    await portal_user.patch("/me", json={"notifyNewRequest": False})
    member = (await portal_user.get("/me")).json()["member"]
    assert (member["notifyNewRequest"], member["notifyRequestDue"]) == (False, True)


async def test_profile_update_cannot_change_the_role(preparer):
    assert (await preparer.patch("/me", json={"role": "admin"})).status_code == 422


async def test_account_deletion_erases_personal_details(anonymous, admin, employee):
    await employee.post("/me/delete", json={"password": PASSWORD})
    _, member = (await admin.get("/members")).json()["items"]
    assert (member["displayName"], member["email"]) == ("Former member", None)
    assert (await employee.get("/me")).status_code == 401
    assert (await log_in(anonymous, employee.member.email)).status_code == 401


async def test_other_device_learns_that_the_account_is_deleted(factory, admin, employee):
    other_device = await factory.sign_in(employee.member)

    await employee.post("/me/delete", json={"password": PASSWORD})

    assert get_error(await other_device.get("/me")) == (401, "account_deleted")


async def test_disabled_member_is_not_reported_as_deleted(admin, employee):
    await admin.patch(f"/members/{employee.uid}", json={"active": False})

    assert get_error(await employee.get("/me")) == (401, "invalid_session")


async def test_account_deletion_keeps_the_firms_records(factory, admin, employee, client):
    job = await factory.create_job(client, employee, admin)
    await employee.post("/me/delete", json={"password": PASSWORD})
    assert (await admin.get(f"/jobs/{job.id}")).json()["assigneeUid"] == employee.uid


async def test_client_can_delete_their_account(factory, firm, client, admin):
    portal_user = await factory.create_actor(
        firm, role="client", client_id=client.id, password_hash=get_password_hash()
    )
    assert (await portal_user.post("/me/delete", json={"password": PASSWORD})).status_code == 204


async def test_deleted_member_cannot_be_enabled(admin, employee):
    await employee.post("/me/delete", json={"password": PASSWORD})
    response = await admin.patch(f"/members/{employee.uid}", json={"active": True})
    assert get_error(response) == (409, "member_deleted")


async def test_last_admin_cannot_delete_their_account(owner):
    response = await owner.post("/me/delete", json={"password": PASSWORD})
    assert get_error(response) == (409, "last_admin")
    assert (await owner.get("/me")).json()["member"]["email"] == owner.member.email

import pytest

from tests.responses import get_error


async def list_names(actor, **params):
    response = await actor.get("/clients", params=params)
    assert response.status_code == 200
    return [item["name"] for item in response.json()["items"]]


async def test_clients_are_sorted_without_case_or_accents(factory, firm, preparer):
    for name in ["Zed", "émile", "adams", "Baker"]:
        await factory.create_client(firm, name=name)

    assert await list_names(preparer) == ["adams", "Baker", "émile", "Zed"]


async def test_pages_cover_equal_names_once(factory, firm, preparer):
    clients = [await factory.create_client(firm, name="John Smith") for _ in range(5)]

    first = (await preparer.get("/clients", params={"limit": 3})).json()
    params = {"limit": 3, "cursor": first["nextCursor"]}
    second = (await preparer.get("/clients", params=params)).json()

    listed_ids = [item["id"] for item in first["items"] + second["items"]]
    assert listed_ids == sorted(str(client.id) for client in clients)
    assert (first["totalCount"], second["totalCount"], second["nextCursor"]) == (5, 5, None)


@pytest.mark.parametrize(
    "search", ["cafe", "O\u2019BRIEN", "café obrien", "JO@EXAMPLE", "0042", "555-010-0142"]
)
async def test_search_finds_client(factory, firm, preparer, client, search):
    await factory.create_client(
        firm,
        name="O'Brien Café",
        email="jo@example.com",
        phone="(555) 010-0142",
        tax_id_last4="0042",
    )

    assert await list_names(preparer, search=search) == ["O'Brien Café"]


@pytest.mark.parametrize("search", ["%", "_", "\\"])
async def test_search_has_no_wildcards(preparer, client, search):
    assert await list_names(preparer, search=search) == []


async def test_kind_filter(factory, firm, preparer, client):
    await factory.create_client(firm, name="Elena Vasquez", kind="individual")

    assert await list_names(preparer, kind="individual") == ["Elena Vasquez"]


async def test_archived_clients_are_listed_only_on_request(factory, firm, preparer, client):
    await factory.create_client(firm, name="Closed Shop", archived=True)

    assert await list_names(preparer) == [client.name]
    assert await list_names(preparer, archived=True) == ["Closed Shop"]


async def test_other_firm_sees_no_clients(other_admin, client):
    assert await list_names(other_admin) == []


async def test_portal_member_cannot_list_clients(portal_user):
    assert (await portal_user.get("/clients")).status_code == 404


async def test_invalid_cursor_is_refused(preparer):
    response = await preparer.get("/clients", params={"cursor": "abc"})

    assert get_error(response) == (422, "invalid_cursor")


async def test_search_counts_the_matches_beyond_its_page(factory, firm, preparer):
    for name in ["Smith Dental", "Smith Farms", "Jones"]:
        await factory.create_client(firm, name=name)

    page = (await preparer.get("/clients", params={"search": "smith", "limit": 1})).json()

    assert (len(page["items"]), page["totalCount"]) == (1, 2)


async def test_page_whose_clients_were_deleted_still_has_the_total(factory, firm, admin):
    await factory.create_client(firm, name="Adams")
    last_client = await factory.create_client(firm, name="Baker")
    cursor = (await admin.get("/clients", params={"limit": 1})).json()["nextCursor"]
    await admin.delete(f"/clients/{last_client.id}")

    page = (await admin.get("/clients", params={"cursor": cursor})).json()

    assert (page["items"], page["totalCount"]) == ([], 1)

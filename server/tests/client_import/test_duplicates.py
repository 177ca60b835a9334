import asyncio

import pytest

from tests.client_import.files import upload_file

HEADER = "Name,Tax ID,Email,Phone,Type\n"


async def count_created(actor, *rows):
    return (await upload_file(actor, HEADER + "\n".join(rows))).json()["createdCount"]


@pytest.mark.parametrize(
    "rows",
    [
        ("John Smith", "JOHN  SMITH"),
        ("John Smith", '"Smith, John"'),
        ("Acme Inc", '"Acme, Inc."'),
        ("José & Ana", "Jose and Ana"),
        ("John Smith,1111", "John Smith"),
        ("John Smith,1111,old@example.com", "John Smith,1111,new@example.com"),
        ("John Smith,,,(555) 010-0142", "John Smith,,,+1 555 010 0142"),
    ],
)
async def test_rows_describe_one_client(preparer, rows):
    assert await count_created(preparer, *rows) == 1


@pytest.mark.parametrize(
    "rows",
    [
        ("John Smith,1111", "John Smith,2222"),
        ("John Smith,1111,home@example.com", "John Smith,2222,home@example.com"),
        ("John Smith,,a@example.com", "John Smith,,b@example.com"),
        ("John Smith,,,555-010-0142", "John Smith,,,555-010-0143"),
        ("John Smith,,,,Individual", "John Smith,,,,Business"),
        ("John Smith", "John Smith,1111", "John Smith,2222"),
        ("John Smith,,home@example.com", "Jane Smith,,home@example.com"),
        ("Lee Kim", "Kim Lee"),
    ],
)
async def test_rows_describe_two_clients_and_a_repeat_adds_none(preparer, rows):
    assert await count_created(preparer, *rows) == 2
    assert await count_created(preparer, *rows) == 0


async def test_duplicate_names_the_row_or_stored_client_that_it_repeats(factory, firm, preparer):
    await factory.create_client(firm, name="Blue Heron", archived=True)

    response = await upload_file(preparer, "Name\nAnn Alder\nBlue Heron\nAnn Alder\n")

    assert response.json()["duplicates"] == [
        {"rowNumber": 3, "name": "Blue Heron", "duplicateOfRowNumber": None},
        {"rowNumber": 4, "name": "Ann Alder", "duplicateOfRowNumber": 2},
    ]


@pytest.mark.parametrize("stored_row", ["John Smith", "John Smith,,home@example.com"])
async def test_stored_client_matches_only_one_of_two_namesakes(preparer, stored_row):
    await count_created(preparer, stored_row)
    rows = ("John Smith,1111,home@example.com", "John Smith,2222,home@example.com")

    assert await count_created(preparer, *rows) == 1
    assert await count_created(preparer, *reversed(rows)) == 0


async def test_another_firms_client_is_not_a_duplicate(other_admin, client):
    assert await count_created(other_admin, client.name) == 1


async def test_concurrent_imports_create_each_client_once(preparer, reviewer):
    rows = [f"Client {index}" for index in range(200)]

    counts = await asyncio.gather(count_created(preparer, *rows), count_created(reviewer, *rows))

    assert sorted(counts) == [0, 200]

import pytest


@pytest.mark.parametrize(
    ("filters", "expected_count"),
    [
        ({}, 4),
        ({"search": "audit"}, 3),
        ({"search": "audit", "open": True}, 3),
        ({"search": "payroll"}, 1),
        ({"search": "none"}, 0),
    ],
)
async def test_total_includes_the_jobs_beyond_the_first_page(
    create_job, preparer, filters, expected_count
):
    for title in ["Audit 1", "Audit 2", "Audit 3", "Payroll"]:
        await create_job(title=title)

    page = (await preparer.get("/jobs", params={"limit": 1, **filters})).json()

    assert page["totalCount"] == expected_count

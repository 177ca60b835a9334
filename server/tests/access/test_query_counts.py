from tests.access.expectations import EXPECTATIONS, MEMBER, get_audience, get_samples
from tests.access.samples import build_templates, fill_ids, send_sample
from tests.access.tenants import STEPS, add_client_rows, create_resource, create_staff
from tests.accounts import generate_email
from tests.database import record_statements
from tickbook.firms.models import Firm

READ_OPERATIONS = [name for name in EXPECTATIONS if name.startswith("GET ")]


async def count_queries(app, tenant):
    counts = {}
    for name in READ_OPERATIONS:
        [sample] = get_samples(name)
        roles = ["admin", "staff", "client"] if get_audience(name) is MEMBER else ["admin", "staff"]
        for template in build_templates(name, sample):
            for role in roles:
                with record_statements(app.state.engine) as statements:
                    request = fill_ids(template, tenant.ids)
                    await send_sample(tenant.actors[role], name, sample, request)
                counts[name, role, *template["query"]] = len(statements)
    return counts


async def add_row_to_every_list(factory, firm, tenant):
    admin, staff, ids = tenant.actors["admin"], tenant.actors["staff"], tenant.ids
    await add_client_rows(factory, firm, tenant.actors, "Another client")
    colleague = await create_staff(factory, firm)
    await create_resource(admin, "/invites", email=generate_email(), role="staff")
    await create_resource(admin, "/templates", name="Another", jobType="other", steps=STEPS)
    await create_resource(colleague, f"/jobs/{ids['job']}/notes", body="Another")
    await create_resource(colleague, f"/jobs/{ids['job']}/time-entries", minutes=5)
    await create_resource(colleague, "/requests", threadId=ids["thread"], question="Another")
    await create_resource(
        admin,
        "/jobs",
        clientId=ids["client"],
        templateId=ids["template"],
        jobType="other",
        taxYear=2027,
        assigneeUid=colleague.uid,
        reviewerUid=staff.uid,
        dueDate="2027-03-10",
    )


async def test_no_read_makes_more_queries_for_more_rows(app, factory, tenant, roll_back_after):
    async with roll_back_after() as session_factory:
        async with session_factory() as session:
            firm = await session.get(Firm, tenant.ids["firm"])
        expected_counts = await count_queries(app, tenant)

        for _ in range(3):
            await add_row_to_every_list(factory, firm, tenant)

        assert await count_queries(app, tenant) == expected_counts

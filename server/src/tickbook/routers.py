"""Every router of the API. A literal path must come before a parameter that also matches it."""

from tickbook.auth.router import router as auth_router
from tickbook.bulk.router import router as bulk_router
from tickbook.client_import.router import router as client_import_router
from tickbook.clients.router import router as clients_router
from tickbook.dashboard.router import router as dashboard_router
from tickbook.deadlines.router import router as deadlines_router
from tickbook.events.router import router as events_router
from tickbook.exports.router import router as exports_router
from tickbook.firms.router import router as firms_router
from tickbook.health.router import router as health_router
from tickbook.invites.router import router as invites_router
from tickbook.jobs.router import router as jobs_router
from tickbook.members.router import router as members_router
from tickbook.reports.router import router as reports_router
from tickbook.requests.router import router as requests_router
from tickbook.schedules.router import router as schedules_router
from tickbook.templates.router import router as templates_router
from tickbook.threads.router import router as threads_router
from tickbook.time_entries.router import router as time_entries_router
from tickbook.two_step.router import router as two_step_router

# A request is compared with each route in turn, so the busiest come first.
ROUTERS = [
    jobs_router,
    time_entries_router,
    threads_router,
    dashboard_router,
    clients_router,
    requests_router,
    reports_router,
    members_router,
    templates_router,
    deadlines_router,
    schedules_router,
    bulk_router,
    client_import_router,
    exports_router,
    invites_router,
    auth_router,
    two_step_router,
    firms_router,
    health_router,
    events_router,
]

"""Who may call each operation, with valid requests that between them use every id field."""

from enum import Enum

from tests.access.samples import Id, Sample
from tests.accounts import PASSWORD


class Audience(Enum):
    """The value is the status with which each refused caller is answered."""

    ANYONE = ()
    MEMBER = (("anonymous", 401), ("disabled", 401))
    STAFF = (*MEMBER, ("client", 404))
    ADMIN = (*STAFF, ("staff", 403))


ANYONE, MEMBER, STAFF, ADMIN = Audience

NO_BODY = Sample()
EMAIL = "new.member@example.com"
CONFIRMATION = {"password": PASSWORD}
STEPS = [{"title": "Prepare", "needsReview": True}]
PEOPLE = {"assigneeUid": Id("admin"), "reviewerUid": Id("staff")}
JOB_FIELDS = {
    "templateId": Id("template"),
    "jobType": "advisory",
    "taxYear": 2027,
    "dueDate": "2027-04-15",
    "title": "Planning",
    **PEOPLE,
}
JOB = {
    "id": Id("job", is_new=True),
    "threadId": Id("thread", is_new=True),
    "stepIds": [Id("step", is_new=True)],
    "clientId": Id("client"),
    **JOB_FIELDS,
}
JOB_FILTERS = {
    "clientId": Id("client"),
    "scheduleId": Id("schedule"),
    "waitingForReviewerUid": Id("staff"),
    **PEOPLE,
}
CLIENT_FIELDS = {"name": "Alder Dental", "kind": "business", "email": EMAIL, "phone": "555-0100"}
NEW_STEP = {"stepId": Id("step", is_new=True), "afterStepId": Id("step"), **STEPS[0]}


def build_job_samples(**fields):
    step_ids = [Id("step", is_new=True), Id("review_step", is_new=True)]
    return Sample(JOB | fields | {"stepIds": step_ids}), Sample(JOB | fields | {"steps": STEPS})


EXPECTATIONS = {
    "GET /health": (ANYONE, NO_BODY),
    "GET /time-zones": (ANYONE, NO_BODY),
    "POST /firms": (
        ANYONE,
        Sample(
            {
                "name": "New firm",
                "timeZone": "UTC",
                "owner": {"displayName": "Owner", "email": EMAIL, **CONFIRMATION},
            }
        ),
    ),
    "POST /auth/login": (
        ANYONE,
        Sample({"email": EMAIL, **CONFIRMATION}, error_code="invalid_credentials"),
    ),
    "POST /auth/forgot-password": (ANYONE, Sample({"email": EMAIL})),
    "POST /auth/reset-password": (
        ANYONE,
        Sample({"email": EMAIL, "code": "A", **CONFIRMATION}, error_code="invalid_reset_code"),
    ),
    "POST /invites/preview": (ANYONE, Sample({"code": "A"}, error_code="invalid_invite")),
    "POST /invites/accept": (
        ANYONE,
        Sample({"code": "A", "displayName": "New", **CONFIRMATION}, error_code="invalid_invite"),
    ),
    # Accounts
    "GET /me": (MEMBER, NO_BODY),
    "PATCH /me": (MEMBER, Sample({"displayName": "Renamed"})),
    "POST /me/delete": (MEMBER, Sample({"password": "wrong"}, error_code="wrong_password")),
    "POST /auth/logout": (MEMBER, NO_BODY),
    "POST /auth/change-password": (
        MEMBER,
        Sample({"currentPassword": PASSWORD, "newPassword": PASSWORD}),
    ),
    "POST /auth/email-code": (MEMBER, Sample({"email": EMAIL, "currentPassword": PASSWORD})),
    "POST /auth/change-email": (MEMBER, Sample({"code": "A"}, error_code="invalid_email_code")),
    "GET /two-step": (MEMBER, NO_BODY),
    "POST /two-step/setup": (MEMBER, Sample(CONFIRMATION)),
    "POST /two-step/enable": (MEMBER, Sample({"code": "1"}, error_code="two_step_not_started")),
    "POST /two-step/recovery-codes": (
        MEMBER,
        Sample(CONFIRMATION, error_code="two_step_not_enabled"),
    ),
    "POST /two-step/disable": (MEMBER, Sample(CONFIRMATION)),
    # Firm and team
    "PATCH /firm": (ADMIN, Sample({"name": "Renamed"})),
    "POST /firm/delete": (
        ADMIN,
        Sample({"name": "Wrong", **CONFIRMATION}, error_code="wrong_firm_name"),
    ),
    "GET /members": (STAFF, NO_BODY),
    "PATCH /members/{uid}": (ADMIN, Sample({"active": False})),
    "POST /members/{uid}/reset-two-step": (ADMIN, NO_BODY),
    "GET /invites": (STAFF, NO_BODY),
    "POST /invites": (
        STAFF,
        Sample(
            {
                "id": Id("invite", is_new=True),
                "email": EMAIL,
                "role": "client",
                "clientId": Id("client"),
            }
        ),
    ),
    "POST /invites/{invite_id}/resend": (STAFF, NO_BODY),
    "DELETE /invites/{invite_id}": (STAFF, NO_BODY),
    # Clients
    "GET /clients": (STAFF, NO_BODY),
    "POST /clients": (
        STAFF,
        Sample(
            {
                "id": Id("client", is_new=True),
                "threadId": Id("thread", is_new=True),
                **CLIENT_FIELDS,
            }
        ),
    ),
    "POST /clients/import": (STAFF, Sample(files={"file": ("a.csv", b"Name\nAlder Dental\n")})),
    "GET /clients/{client_id}": (STAFF, NO_BODY),
    "PATCH /clients/{client_id}": (STAFF, Sample({"archived": True, **CLIENT_FIELDS})),
    "GET /clients/{client_id}/deletion-impact": (ADMIN, NO_BODY),
    "DELETE /clients/{client_id}": (ADMIN, Sample(error_code="client_has_jobs")),
    # Templates, schedules and bulk actions
    "GET /templates": (STAFF, NO_BODY),
    "POST /templates": (
        ADMIN,
        Sample(
            {"id": Id("template", is_new=True), "name": "New", "jobType": "other", "steps": STEPS}
        ),
    ),
    "GET /templates/{template_id}": (STAFF, NO_BODY),
    "PATCH /templates/{template_id}": (ADMIN, Sample({"name": "Renamed", "steps": STEPS})),
    "DELETE /templates/{template_id}": (ADMIN, NO_BODY),
    "GET /deadlines": (STAFF, Sample(query={"taxForm": "1040", "taxYear": 2026})),
    "GET /schedules": (STAFF, NO_BODY),
    "POST /schedules": (STAFF, *build_job_samples(frequency="monthly", name="Close")),
    "POST /schedules/preview": (
        STAFF,
        Sample({"frequency": "monthly", "firstDueDate": "2027-04-15", "name": "Close"}),
    ),
    "GET /schedules/{schedule_id}": (STAFF, NO_BODY),
    "PATCH /schedules/{schedule_id}": (STAFF, Sample({"name": "New", "steps": STEPS, **PEOPLE})),
    "POST /jobs/bulk": (
        STAFF,
        Sample({"clientIds": [Id("client")], **JOB_FIELDS}),
        Sample({"clientFilters": {}, "excludedClientIds": [Id("client")], **JOB_FIELDS}),
    ),
    "POST /jobs/bulk/roll-forward": (STAFF, Sample({"taxYear": 2027})),
    "POST /jobs/bulk/update": (
        STAFF,
        Sample(
            {"jobIds": [Id("job")], "change": {"action": "reassign", "assigneeUid": Id("staff")}}
        ),
        Sample(
            {
                "filters": JOB_FILTERS,
                "excludedJobIds": [Id("job")],
                "change": {"action": "changeReviewer", "reviewerUid": Id("admin")},
            }
        ),
    ),
    # Jobs
    "GET /jobs": (MEMBER, NO_BODY),
    "POST /jobs": (STAFF, *build_job_samples()),
    "GET /jobs/{job_id}": (MEMBER, NO_BODY),
    "PATCH /jobs/{job_id}": (STAFF, Sample({"title": "Renamed", **PEOPLE})),
    "DELETE /jobs/{job_id}": (ADMIN, NO_BODY),
    "PATCH /jobs/{job_id}/steps/{step_id}": (STAFF, Sample({"done": False})),
    "POST /jobs/{job_id}/step-edits": (
        STAFF,
        Sample({"edits": [{"type": "add", **NEW_STEP}]}),
        Sample({"edits": [{"type": "update", "stepId": Id("review_step"), "title": "Renamed"}]}),
        Sample(
            {"edits": [{"type": "move", "stepId": Id("review_step"), "afterStepId": Id("step")}]}
        ),
        Sample({"edits": [{"type": "remove", "stepId": Id("review_step")}]}),
    ),
    "POST /jobs/{job_id}/change-requests": (
        STAFF,
        Sample({"note": "Fix", "stepIds": [Id("step")]}),
    ),
    "POST /jobs/{job_id}/extension": (STAFF, Sample({"dueDate": "2027-09-15"})),
    "DELETE /jobs/{job_id}/extension": (STAFF, NO_BODY),
    "GET /jobs/{job_id}/activity": (STAFF, NO_BODY),
    "GET /jobs/{job_id}/notes": (STAFF, NO_BODY),
    "POST /jobs/{job_id}/notes": (STAFF, Sample({"id": Id("note", is_new=True), "body": "Note"})),
    "DELETE /jobs/{job_id}/notes/{note_id}": (STAFF, NO_BODY),
    # Time and reports
    "GET /jobs/{job_id}/time-entries": (STAFF, NO_BODY),
    "POST /jobs/{job_id}/time-entries": (
        STAFF,
        Sample({"id": Id("time_entry", is_new=True), "minutes": 15, "note": "Call"}),
    ),
    "GET /time-entries": (STAFF, Sample(query={"dateFrom": "2027-01-01", "dateTo": "2027-12-31"})),
    "PATCH /time-entries/{entry_id}": (STAFF, Sample({"minutes": 45, "note": "Call"})),
    "DELETE /time-entries/{entry_id}": (STAFF, NO_BODY),
    "GET /dashboard": (STAFF, NO_BODY),
    "GET /reports/hours": (ADMIN, Sample(query={"month": "2027-03"})),
    "GET /reports/jobs": (ADMIN, NO_BODY),
    "GET /reports/workload": (ADMIN, NO_BODY),
    "GET /exports/clients": (ADMIN, NO_BODY),
    "GET /exports/jobs": (ADMIN, NO_BODY),
    "GET /exports/time-entries": (ADMIN, NO_BODY),
    # Messages and requests
    "GET /threads": (MEMBER, NO_BODY),
    "POST /threads": (
        STAFF,
        Sample({"id": Id("thread", is_new=True), "title": "Plan", "memberUids": [Id("staff")]}),
    ),
    "GET /threads/unread-counts": (MEMBER, NO_BODY),
    "GET /threads/{thread_id}": (MEMBER, NO_BODY),
    "GET /threads/{thread_id}/messages": (MEMBER, NO_BODY),
    "POST /threads/{thread_id}/messages": (
        MEMBER,
        Sample({"id": Id("message", is_new=True), "body": "Hello"}),
    ),
    "PUT /threads/{thread_id}/read-mark": (MEMBER, Sample({"lastReadSequence": 1})),
    "GET /requests": (MEMBER, NO_BODY),
    "POST /requests": (
        STAFF,
        Sample(
            {
                "id": Id("request", is_new=True),
                "threadId": Id("thread"),
                "jobId": Id("job"),
                "question": "When?",
            }
        ),
    ),
    "GET /requests/{request_id}": (MEMBER, NO_BODY),
    "POST /requests/{request_id}/answer": (MEMBER, Sample({"answer": "In May"})),
    "POST /requests/{request_id}/withdraw": (STAFF, NO_BODY),
}


def get_audience(operation_name):
    return EXPECTATIONS[operation_name][0]


def get_samples(operation_name):
    return EXPECTATIONS[operation_name][1:]


def get_permitted_role(operation_name):
    """Return the role for which the samples are written."""
    return "admin" if get_audience(operation_name) is ADMIN else "staff"

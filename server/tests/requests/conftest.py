from tests.thread_fixtures import client_thread_id, job, job_thread_id, other_portal_user  # noqa: F401

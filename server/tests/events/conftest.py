from tests.process_fixtures import api, clock, open_socket  # noqa: F401
from tests.thread_fixtures import client_thread_id, job, job_thread_id, other_portal_user  # noqa: F401

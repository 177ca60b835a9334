from tests.process_fixtures import api, clock, open_socket  # noqa: F401
from tests.thread_fixtures import client_thread_id, job  # noqa: F401

from tests.process_fixtures import api, clock, open_socket  # noqa: F401

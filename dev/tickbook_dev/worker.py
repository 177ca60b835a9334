"""Runs the server's Celery worker and beat on a queue of their own."""

import os
import tempfile
from pathlib import Path

from tickbook.worker import app
from tickbook_dev.connections import get_database_name

if __name__ == "__main__":
    # Development and test runs share one Redis, and must not take each other's tasks.
    app.conf.task_default_queue = get_database_name(os.environ["DATABASE_URL"])
    # Beat is a child process, and can still be writing its schedule when the worker returns.
    with tempfile.TemporaryDirectory(ignore_cleanup_errors=True) as state_directory:
        app.start(
            [
                "--quiet",
                "worker",
                "--beat",
                f"--schedule={Path(state_directory, 'schedule')}",
                "--pool=solo",
                "--loglevel=warning",
                "--without-gossip",
                "--without-mingle",
                "--without-heartbeat",
            ]
        )

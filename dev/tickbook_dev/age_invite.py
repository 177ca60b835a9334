"""Moves the invites for an email address back in time, so that a test can meet an expired one."""

import argparse
import os
from datetime import timedelta

from tickbook_dev.connections import connect_to_database

if __name__ == "__main__":
    parser = argparse.ArgumentParser(description=__doc__)
    parser.add_argument("email")
    parser.add_argument("day_count", type=int)
    arguments = parser.parse_args()
    with connect_to_database(os.environ["DATABASE_URL"]) as connection:
        connection.execute(
            "UPDATE invites SET expires_at = expires_at - %s WHERE email = %s",
            [timedelta(days=arguments.day_count), arguments.email],
        )

"""Exits with a one-line message when PostgreSQL or Redis does not answer."""

import os
import sys

import psycopg
import redis
from sqlalchemy import make_url

from tickbook_dev.connections import connect_to_database


def check_postgresql(database_url: str) -> None:
    try:
        connect_to_database(database_url, "postgres").close()
    except psycopg.OperationalError as error:
        reason = str(error).splitlines()[0].rpartition("failed: ")[2]
        sys.exit(
            f"PostgreSQL is not available at {make_url(database_url)} ({reason}): "
            "start it or set DATABASE_URL."
        )


def check_redis(redis_url: str) -> None:
    try:
        redis.Redis.from_url(redis_url, socket_timeout=5).ping()
    except redis.RedisError:
        sys.exit(f"Redis is not available at {make_url(redis_url)}: start it or set REDIS_URL.")


if __name__ == "__main__":
    check_postgresql(os.environ["DATABASE_URL"])
    check_redis(os.environ["REDIS_URL"])

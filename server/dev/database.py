"""Creation and removal of PostgreSQL databases for development, tests and benchmarks."""

import os
import secrets
from collections.abc import Iterator
from contextlib import contextmanager

import psycopg
from psycopg import sql
from sqlalchemy import make_url

from safelight.migrations import upgrade_database

DEFAULT_DATABASE_URL = "postgresql://localhost/safelight_dev"
CONNECT_TIMEOUT_SECONDS = 10


def get_database_url() -> str:
    return os.environ.get("DATABASE_URL") or DEFAULT_DATABASE_URL


def prepare_database(database_url: str) -> None:
    """Create the database that `database_url` names, unless it exists, and migrate it."""
    name = _get_database_name(database_url)
    with _connect_to_maintenance_database(database_url) as connection:
        if not connection.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount:
            connection.execute(sql.SQL("CREATE DATABASE {}").format(sql.Identifier(name)))
    upgrade_database(database_url)


def drop_database(database_url: str) -> None:
    """Drop the database that `database_url` names, closing its connections."""
    name = sql.Identifier(_get_database_name(database_url))
    with _connect_to_maintenance_database(database_url) as connection:
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(name))


@contextmanager
def create_temporary_database(database_url: str) -> Iterator[str]:
    """Yield the URL of a migrated database on the server of `database_url`, then drop it."""
    url = make_url(database_url).set(database=f"safelight_temporary_{secrets.token_hex(6)}")
    temporary_url = url.render_as_string(hide_password=False)
    try:
        prepare_database(temporary_url)
        yield temporary_url
    finally:
        drop_database(temporary_url)


def _get_database_name(database_url: str) -> str:
    url = make_url(database_url)
    if not url.database:
        raise ValueError(f"database_url must name a database, got {url}")
    return url.database


def _connect_to_maintenance_database(database_url: str) -> psycopg.Connection:
    return psycopg.connect(
        database_url, dbname="postgres", autocommit=True, connect_timeout=CONNECT_TIMEOUT_SECONDS
    )

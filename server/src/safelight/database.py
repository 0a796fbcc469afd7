"""The SQLAlchemy engine and the base class of all tables."""

from datetime import datetime

from sqlalchemy import URL, DateTime, MetaData, make_url
from sqlalchemy.ext.asyncio import (
    AsyncEngine,
    AsyncSession,
    async_sessionmaker,
    create_async_engine,
)
from sqlalchemy.orm import DeclarativeBase, registry

CONNECT_TIMEOUT_SECONDS = 5

Database = async_sessionmaker[AsyncSession]


class Base(DeclarativeBase):
    registry = registry(
        metadata=MetaData(
            naming_convention={"pk": "pk_%(table_name)s", "ix": "ix_%(column_0_label)s"}
        ),
        type_annotation_map={datetime: DateTime(timezone=True)},
    )


def build_driver_url(database_url: str) -> URL:
    """Return `database_url` with psycopg as its driver."""
    return make_url(database_url).set(drivername="postgresql+psycopg")


def create_engine(database_url: str) -> AsyncEngine:
    return create_async_engine(
        build_driver_url(database_url),
        connect_args={"connect_timeout": CONNECT_TIMEOUT_SECONDS},
        pool_timeout=CONNECT_TIMEOUT_SECONDS,
        pool_pre_ping=True,  # Replaces the connections that a PostgreSQL restart has closed.
        hide_parameters=True,
    )

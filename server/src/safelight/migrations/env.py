"""The script that Alembic runs for every command."""

from alembic import context
from sqlalchemy import NullPool, create_engine

# Importing the models adds their tables to `Base.metadata`.
import safelight.auth.models
import safelight.events.models  # noqa: F401
from safelight.config import DatabaseSettings
from safelight.database import Base, build_driver_url

database_url = (
    context.config.attributes.get("database_url")
    or DatabaseSettings().database_url.get_secret_value()
)

with create_engine(build_driver_url(database_url), poolclass=NullPool).connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()

from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import NullPool, create_engine

from safelight.database import Base, build_driver_url


def test_migrated_database_matches_the_models(database_url):
    with create_engine(build_driver_url(database_url), poolclass=NullPool).connect() as connection:
        assert compare_metadata(MigrationContext.configure(connection), Base.metadata) == []

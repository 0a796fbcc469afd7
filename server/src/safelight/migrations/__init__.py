"""Alembic migrations. An installed wheel, which has no alembic.ini, runs `safelight-migrate`."""

from alembic import command
from alembic.config import Config


def upgrade_database(database_url: str | None = None) -> None:
    """Migrate the database at `database_url`, or at `DATABASE_URL`, to the latest revision."""
    config = Config(attributes={"database_url": database_url})
    config.set_main_option("script_location", "safelight:migrations")
    command.upgrade(config, "head")

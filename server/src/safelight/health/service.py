from sqlalchemy import select

from safelight.database import Database


async def check_database(database: Database) -> None:
    """Raise SQLAlchemy's `OperationalError` unless the database answers a query."""
    async with database() as transaction:
        await transaction.execute(select(1))

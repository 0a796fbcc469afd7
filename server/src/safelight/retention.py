"""Deletion of rows that have expired. Every worker runs it; the statements are idempotent."""

import asyncio
import logging
from contextlib import suppress
from datetime import timedelta

from sqlalchemy import delete, func
from sqlalchemy.exc import SQLAlchemyError

from safelight.auth.models import PendingSignIn, RevokedSession
from safelight.database import Database
from safelight.events.models import Event

EVENT_RETENTION = timedelta(days=90)
INTERVAL_SECONDS = 3600

logger = logging.getLogger(__name__)


async def delete_expired_rows(database: Database) -> None:
    now = func.now()
    async with database.begin() as transaction:
        await transaction.execute(delete(PendingSignIn).where(PendingSignIn.expires_at < now))
        await transaction.execute(delete(RevokedSession).where(RevokedSession.expires_at < now))
        await transaction.execute(delete(Event).where(Event.received_at < now - EVENT_RETENTION))


async def delete_expired_rows_periodically(database: Database, shutdown: asyncio.Event) -> None:
    """Delete at once and then every `INTERVAL_SECONDS`, until `shutdown` is set."""
    while not shutdown.is_set():
        try:
            await delete_expired_rows(database)
        except SQLAlchemyError as error:
            logger.warning("Expired rows were not deleted: %s", type(error).__name__)
        with suppress(TimeoutError):
            await asyncio.wait_for(shutdown.wait(), INTERVAL_SECONDS)

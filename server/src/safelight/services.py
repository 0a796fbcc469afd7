"""The objects that live as long as a worker, and their construction."""

import asyncio
from collections.abc import AsyncIterator
from contextlib import AsyncExitStack, asynccontextmanager
from dataclasses import dataclass

from sqlalchemy.ext.asyncio import async_sessionmaker

from safelight.auth.sessions import SessionService
from safelight.auth.sign_in import SignInService
from safelight.auth.tokens import TokenCodec
from safelight.config import Settings
from safelight.database import Database, create_engine
from safelight.media.transcode_ids import TranscodeIdCodec
from safelight.plex.account_service import AccountService
from safelight.plex.accounts import PlexAccountCache
from safelight.plex.http import create_http_client
from safelight.rate_limiter import RateLimiter
from safelight.retention import delete_expired_rows_periodically


@dataclass(frozen=True)
class Services:
    settings: Settings
    database: Database
    rate_limiter: RateLimiter
    sign_ins: SignInService
    sessions: SessionService
    plex_accounts: PlexAccountCache
    transcode_ids: TranscodeIdCodec


@asynccontextmanager
async def open_services(settings: Settings) -> AsyncIterator[Services]:
    async with AsyncExitStack() as stack:
        engine = create_engine(settings.database_url.get_secret_value())
        stack.push_async_callback(engine.dispose)
        database = async_sessionmaker(engine, expire_on_commit=False)

        http_client = await stack.enter_async_context(create_http_client(settings))
        account_service = AccountService(http_client, settings)
        plex_accounts = PlexAccountCache(account_service, http_client, settings)
        stack.callback(plex_accounts.cancel_probes)

        shutdown = asyncio.Event()
        retention_task = asyncio.create_task(delete_expired_rows_periodically(database, shutdown))
        stack.push_async_callback(asyncio.wait, [retention_task])
        stack.callback(shutdown.set)

        token_codec = TokenCodec(settings.secret_key)
        yield Services(
            settings=settings,
            database=database,
            rate_limiter=RateLimiter(),
            sign_ins=SignInService(settings, database, account_service, token_codec),
            sessions=SessionService(settings, database, account_service, token_codec),
            plex_accounts=plex_accounts,
            transcode_ids=TranscodeIdCodec(settings.secret_key),
        )

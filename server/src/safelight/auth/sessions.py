"""Authentication, renewal and revocation of tokens."""

import time
from datetime import timedelta

from async_lru import alru_cache
from sqlalchemy import func
from sqlalchemy.dialects.postgresql import insert

from safelight.auth.models import RevokedSession
from safelight.auth.tokens import TOKEN_LIFETIME, DecodedToken, Session, TokenCodec
from safelight.config import Settings
from safelight.database import Database
from safelight.errors import ApiError, ErrorCode
from safelight.plex.account_service import AccountService

MAX_CACHED_TOKENS = 4096
VERIFICATION_TTL_SECONDS = 20
"""The longest that another worker accepts a revoked token."""
# The margin covers a renewal by a worker that has not yet seen the revocation.
REVOCATION_LIFETIME = TOKEN_LIFETIME + timedelta(days=1)


class SessionService:
    def __init__(
        self,
        settings: Settings,
        database: Database,
        account_service: AccountService,
        token_codec: TokenCodec,
    ) -> None:
        self._settings = settings
        self._database = database
        self._account_service = account_service
        self._token_codec = token_codec
        cache = alru_cache(MAX_CACHED_TOKENS, ttl=VERIFICATION_TTL_SECONDS)
        self._verify_token_cached = cache(self._verify_token)

    async def authenticate_token(self, token: str) -> Session:
        decoded_token = await self._verify_token_cached(token)
        if decoded_token.expiry_timestamp <= time.time():
            raise ApiError(ErrorCode.UNAUTHORIZED, "The token has expired.")
        return decoded_token.session

    async def renew_token(self, session: Session) -> str:
        """Return a new token, provided that plex.tv still accepts the account token."""
        await self._account_service.fetch_user(session.plex_credentials)
        return self._token_codec.encode_token(session)

    async def revoke_session(self, session: Session) -> None:
        async with self._database.begin() as transaction:
            await transaction.execute(
                insert(RevokedSession)
                .values(id=session.id, expires_at=func.now() + REVOCATION_LIFETIME)
                .on_conflict_do_nothing()
            )
        # The cache is keyed by token, and a session has one token for each renewal.
        self._verify_token_cached.cache_clear()

    async def _verify_token(self, token: str) -> DecodedToken:
        decoded_token = self._token_codec.decode_token(token)
        if not self._settings.is_account_allowed(decoded_token.session.username):
            raise ApiError(ErrorCode.UNAUTHORIZED, "The account is not in ALLOWED_ACCOUNTS.")
        async with self._database() as transaction:
            if await transaction.get(RevokedSession, decoded_token.session.id):
                raise ApiError(ErrorCode.UNAUTHORIZED, "The token has been revoked.")
        return decoded_token

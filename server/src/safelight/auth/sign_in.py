"""Sign-in with a Plex PIN. The user enters the password on Plex's own page."""

import secrets
from dataclasses import dataclass
from datetime import timedelta
from uuid import uuid4

from sqlalchemy import delete, func, select

from safelight.auth.models import PendingSignIn
from safelight.auth.schemas import SignInPin, SignInStatus
from safelight.auth.tokens import Session, TokenCodec
from safelight.config import Settings
from safelight.database import Database
from safelight.errors import ApiError, ErrorCode
from safelight.plex.account_models import PlexCredentials
from safelight.plex.account_service import AccountService, build_auth_url


@dataclass(frozen=True)
class SignInService:
    settings: Settings
    database: Database
    account_service: AccountService
    token_codec: TokenCodec

    async def start_sign_in(
        self, client_id: str | None, page_url: str, forward_url: str
    ) -> SignInPin:
        client_id = client_id or str(uuid4())
        pin = await self.account_service.create_pin(client_id)
        sign_in = PendingSignIn(
            id=secrets.token_urlsafe(32),  # Plex's own id is a guessable counter.
            plex_pin_id=pin.id,
            client_id=client_id,
            expires_at=func.now() + timedelta(seconds=pin.expires_in),
        )
        async with self.database.begin() as transaction:
            transaction.add(sign_in)
        auth_url = build_auth_url(page_url, pin, client_id, forward_url)
        return SignInPin(id=sign_in.id, code=pin.code, auth_url=auth_url)

    async def poll_sign_in(self, sign_in_id: str) -> SignInStatus:
        sign_in = await self._get_sign_in(sign_in_id)
        plex_token = await self.account_service.fetch_pin_token(
            sign_in.plex_pin_id, sign_in.client_id
        )
        if not plex_token:
            return SignInStatus(token=None, account_uuid=None, username=None)

        credentials = PlexCredentials(sign_in.client_id, plex_token)
        user = await self.account_service.fetch_user(credentials)
        await self._consume_sign_in(sign_in_id)
        # Only `username` is unique at Plex, so `title` must never decide access.
        session = Session(str(uuid4()), user.uuid, user.username or "", credentials)
        if not self.settings.is_account_allowed(session.username):
            raise ApiError(ErrorCode.ACCOUNT_NOT_ALLOWED, "The account is not in ALLOWED_ACCOUNTS.")
        return SignInStatus(
            token=self.token_codec.encode_token(session),
            account_uuid=user.uuid,
            username=user.username or user.title or "",
        )

    async def _get_sign_in(self, sign_in_id: str) -> PendingSignIn:
        async with self.database() as transaction:
            sign_in = await transaction.scalar(
                select(PendingSignIn).where(
                    PendingSignIn.id == sign_in_id, PendingSignIn.expires_at > func.now()
                )
            )
        if sign_in is None:
            raise ApiError(ErrorCode.NOT_FOUND, "No sign-in with this id is pending.")
        return sign_in

    async def _consume_sign_in(self, sign_in_id: str) -> None:
        """Delete the row. Of several concurrent polls, only the one that deletes it continues."""
        async with self.database.begin() as transaction:
            deleted_id = await transaction.scalar(
                delete(PendingSignIn)
                .where(PendingSignIn.id == sign_in_id)
                .returning(PendingSignIn.id)
            )
        if deleted_id is None:
            raise ApiError(ErrorCode.NOT_FOUND, "The sign-in has yielded its token already.")

"""The API's token: a JWT that carries the Plex account token encrypted, so no server stores it."""

import time
from dataclasses import dataclass
from datetime import timedelta

import jwt
from pydantic import SecretStr

from safelight.errors import ApiError, ErrorCode
from safelight.keys import derive_cipher, derive_signing_key
from safelight.plex.account_models import PlexCredentials

TOKEN_LIFETIME = timedelta(days=180)


@dataclass(frozen=True)
class Session:
    """One sign-in. All renewals of its token share `id`."""

    id: str
    account_uuid: str
    username: str
    plex_credentials: PlexCredentials


@dataclass(frozen=True)
class DecodedToken:
    session: Session
    expiry_timestamp: int


class TokenCodec:
    def __init__(self, secret_key: SecretStr) -> None:
        self._signing_key = derive_signing_key(secret_key, "token")
        self._cipher = derive_cipher(secret_key, "token")

    def encode_token(self, session: Session, lifetime: timedelta = TOKEN_LIFETIME) -> str:
        claims = {
            "sid": session.id,
            "sub": session.account_uuid,
            "exp": int(time.time() + lifetime.total_seconds()),
            "username": session.username,
            "client_id": session.plex_credentials.client_id,
            "plex_token": self._cipher.encrypt(session.plex_credentials.token.encode()).decode(),
        }
        return jwt.encode(claims, self._signing_key)

    def decode_token(self, token: str) -> DecodedToken:
        try:
            claims = jwt.decode(token, self._signing_key)
        except jwt.InvalidTokenError:
            raise ApiError(ErrorCode.UNAUTHORIZED, "The token is invalid or expired.") from None
        plex_token = self._cipher.decrypt(claims["plex_token"]).decode()
        session = Session(
            id=claims["sid"],
            account_uuid=claims["sub"],
            username=claims["username"],
            plex_credentials=PlexCredentials(claims["client_id"], plex_token),
        )
        return DecodedToken(session, claims["exp"])

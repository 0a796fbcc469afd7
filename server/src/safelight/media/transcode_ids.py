"""Transcode ids: signed and bound to an account, so that any worker can serve a transcode."""

from datetime import UTC, datetime, timedelta

import jwt
from pydantic import SecretStr, TypeAdapter

from safelight.errors import ApiError, ErrorCode
from safelight.keys import derive_signing_key
from safelight.plex.transcoder import Transcode

ID_LIFETIME = timedelta(hours=24)
TRANSCODE_ADAPTER = TypeAdapter(Transcode)


class TranscodeIdCodec:
    def __init__(self, secret_key: SecretStr) -> None:
        self._signing_key = derive_signing_key(secret_key, "transcode")

    def encode_id(self, transcode: Transcode, account_uuid: str) -> str:
        claims = TRANSCODE_ADAPTER.dump_python(transcode)
        claims |= {"aud": account_uuid, "exp": datetime.now(UTC) + ID_LIFETIME}
        return jwt.encode(claims, self._signing_key)

    def decode_id(self, transcode_id: str, account_uuid: str) -> Transcode:
        try:
            claims = jwt.decode(transcode_id, self._signing_key, audience=account_uuid)
        except jwt.InvalidTokenError:
            message = "The account has no transcode with this transcodeId."
            raise ApiError(ErrorCode.NOT_FOUND, message) from None
        return TRANSCODE_ADAPTER.validate_python(claims)

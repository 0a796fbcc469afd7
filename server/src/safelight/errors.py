"""The errors that the API reports. No message may quote a value from a request or from Plex."""

from enum import StrEnum, auto
from typing import Any

from safelight.schemas import ApiModel


class ErrorCode(StrEnum):
    UNAUTHORIZED = auto()
    ACCOUNT_NOT_ALLOWED = auto()
    FORBIDDEN = auto()
    DOWNLOAD_FORBIDDEN = auto()
    NOT_FOUND = auto()
    METHOD_NOT_ALLOWED = auto()
    PAYLOAD_TOO_LARGE = auto()
    RANGE_NOT_SATISFIABLE = auto()
    INVALID_REQUEST = auto()
    CONVERSION_FAILED = auto()
    TRANSCODE_UNAVAILABLE = auto()
    RATE_LIMITED = auto()
    INTERNAL_ERROR = auto()
    SERVER_UNREACHABLE = auto()
    UPSTREAM_FAILED = auto()
    DATABASE_UNAVAILABLE = auto()
    UPSTREAM_TIMEOUT = auto()


STATUS_BY_CODE = {
    ErrorCode.UNAUTHORIZED: 401,
    ErrorCode.ACCOUNT_NOT_ALLOWED: 403,
    ErrorCode.FORBIDDEN: 403,
    ErrorCode.DOWNLOAD_FORBIDDEN: 403,
    ErrorCode.NOT_FOUND: 404,
    ErrorCode.METHOD_NOT_ALLOWED: 405,
    ErrorCode.PAYLOAD_TOO_LARGE: 413,
    ErrorCode.RANGE_NOT_SATISFIABLE: 416,
    ErrorCode.INVALID_REQUEST: 422,
    ErrorCode.CONVERSION_FAILED: 422,
    ErrorCode.TRANSCODE_UNAVAILABLE: 422,
    ErrorCode.RATE_LIMITED: 429,
    ErrorCode.INTERNAL_ERROR: 500,
    ErrorCode.SERVER_UNREACHABLE: 502,
    ErrorCode.UPSTREAM_FAILED: 503,
    ErrorCode.DATABASE_UNAVAILABLE: 503,
    ErrorCode.UPSTREAM_TIMEOUT: 504,
}

SESSION_ERROR_CODES = (ErrorCode.UNAUTHORIZED, ErrorCode.DATABASE_UNAVAILABLE)
UPSTREAM_ERROR_CODES = (ErrorCode.UPSTREAM_FAILED, ErrorCode.UPSTREAM_TIMEOUT)
PLEX_SERVER_ERROR_CODES = (
    *SESSION_ERROR_CODES,
    *UPSTREAM_ERROR_CODES,
    ErrorCode.FORBIDDEN,
    ErrorCode.NOT_FOUND,
    ErrorCode.INVALID_REQUEST,
    ErrorCode.SERVER_UNREACHABLE,
)


class ErrorResponse(ApiModel):
    code: ErrorCode
    message: str


class ApiError(Exception):
    """A failure that is sent to the client as an `ErrorResponse`."""

    def __init__(
        self, code: ErrorCode, message: str, headers: dict[str, str] | None = None
    ) -> None:
        super().__init__(message)
        self.code = code
        self.message = message
        self.headers = headers or {}


class ClientDisconnectedError(Exception):
    """The client left while its request was queued."""


def describe_errors(*codes: ErrorCode) -> dict[int | str, dict[str, Any]]:
    """Return the OpenAPI `responses` of a route that can fail with `codes`."""
    return {
        status: {
            "model": ErrorResponse,
            "description": ", ".join(code for code in codes if STATUS_BY_CODE[code] == status),
        }
        for status in sorted({STATUS_BY_CODE[code] for code in codes})
    }

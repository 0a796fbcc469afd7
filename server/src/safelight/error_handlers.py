"""Conversion of exceptions to `ErrorResponse` bodies."""

from collections.abc import Mapping
from typing import Any

from fastapi import FastAPI, Request, Response
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from sqlalchemy import exc as sqlalchemy_errors
from starlette.exceptions import HTTPException

from safelight.errors import (
    STATUS_BY_CODE,
    ApiError,
    ClientDisconnectedError,
    ErrorCode,
    ErrorResponse,
)

MAX_REPORTED_VIOLATIONS = 3
CLIENT_CLOSED_REQUEST_STATUS = 499  # nginx's convention. It reaches only the request log.
CODE_BY_FRAMEWORK_STATUS = {
    404: ErrorCode.NOT_FOUND,
    405: ErrorCode.METHOD_NOT_ALLOWED,
    413: ErrorCode.PAYLOAD_TOO_LARGE,
}


def build_error_response(
    code: ErrorCode, message: str, headers: Mapping[str, str] | None = None
) -> JSONResponse:
    body = ErrorResponse(code=code, message=message).model_dump()
    response = JSONResponse(body, STATUS_BY_CODE[code], headers)
    if code is ErrorCode.UNAUTHORIZED:
        response.headers["WWW-Authenticate"] = "Bearer"
    return response


def describe_violation(violation: Mapping[str, Any]) -> str:
    """Name the parameter and the rule that it breaks, without any of the client's input."""
    location, message = violation["loc"], violation["msg"]
    if violation["type"] == "extra_forbidden":
        location = location[:-1]
    elif violation["type"] == "union_tag_invalid":
        message = f"type should be one of {violation['ctx']['expected_tags']}"
    return f"{'.'.join(map(str, location))}: {message}"


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(_request: Request, error: ApiError) -> JSONResponse:
        return build_error_response(error.code, error.message, error.headers)

    @app.exception_handler(HTTPException)
    async def handle_framework_error(_request: Request, error: HTTPException) -> JSONResponse:
        code = CODE_BY_FRAMEWORK_STATUS.get(error.status_code, ErrorCode.INVALID_REQUEST)
        return build_error_response(code, error.detail, error.headers)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        _request: Request, error: RequestValidationError
    ) -> JSONResponse:
        violations = error.errors()[:MAX_REPORTED_VIOLATIONS]
        message = "; ".join(map(describe_violation, violations))
        return build_error_response(ErrorCode.INVALID_REQUEST, message)

    @app.exception_handler(sqlalchemy_errors.OperationalError)
    @app.exception_handler(sqlalchemy_errors.TimeoutError)
    async def handle_database_error(_request: Request, _error: Exception) -> JSONResponse:
        return build_error_response(ErrorCode.DATABASE_UNAVAILABLE, "The database is unavailable.")

    @app.exception_handler(ClientDisconnectedError)
    async def handle_client_disconnect(_request: Request, _error: Exception) -> Response:
        return Response(status_code=CLIENT_CLOSED_REQUEST_STATUS)

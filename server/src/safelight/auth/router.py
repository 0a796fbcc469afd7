from typing import Annotated

from fastapi import APIRouter, Depends, Path, Request
from fastapi.responses import RedirectResponse

from safelight.auth.schemas import RenewedToken, SignInPin, SignInRequest, SignInStatus
from safelight.dependencies import RateLimit, ServicesDep, SessionDep, get_plex_auth_url
from safelight.errors import SESSION_ERROR_CODES, UPSTREAM_ERROR_CODES, ErrorCode, describe_errors
from safelight.schemas import Identifier

APP_URL = "safelight://"
SIGN_IN_ERROR_CODES = (
    *UPSTREAM_ERROR_CODES,
    ErrorCode.INVALID_REQUEST,
    ErrorCode.RATE_LIMITED,
    ErrorCode.DATABASE_UNAVAILABLE,
)

router = APIRouter(prefix="/auth", tags=["auth"])


@router.post(
    "/pins",
    status_code=201,
    dependencies=[Depends(RateLimit(lambda settings: settings.sign_ins_per_minute))],
    responses=describe_errors(*SIGN_IN_ERROR_CODES, ErrorCode.PAYLOAD_TOO_LARGE),
)
async def create_pin(
    request: Request,
    services: ServicesDep,
    page_url: Annotated[str, Depends(get_plex_auth_url)],
    body: SignInRequest | None = None,
) -> SignInPin:
    """Start a sign-in."""
    callback_path = router.url_path_for("redirect_to_app")
    return await services.sign_ins.start_sign_in(
        client_id=body.client_id if body else None,
        page_url=page_url,
        forward_url=str(callback_path.make_absolute_url(request.base_url)),
    )


@router.get(
    "/pins/{id}",
    dependencies=[Depends(RateLimit(lambda settings: settings.sign_in_polls_per_minute))],
    responses=describe_errors(
        *SIGN_IN_ERROR_CODES, ErrorCode.ACCOUNT_NOT_ALLOWED, ErrorCode.NOT_FOUND
    ),
)
async def poll_pin(
    sign_in_id: Annotated[Identifier, Path(alias="id")], services: ServicesDep
) -> SignInStatus:
    """Return the token once. An expired or completed sign-in is 404."""
    return await services.sign_ins.poll_sign_in(sign_in_id)


@router.get("/callback", status_code=307, response_class=RedirectResponse)
async def redirect_to_app() -> str:
    """Return the browser from Plex's sign-in page to the app."""
    return APP_URL


@router.post("/refresh", responses=describe_errors(*SESSION_ERROR_CODES, *UPSTREAM_ERROR_CODES))
async def renew_token(session: SessionDep, services: ServicesDep) -> RenewedToken:
    """Return a token for the same session that is valid for another 180 days."""
    return RenewedToken(token=await services.sessions.renew_token(session))


@router.delete("/session", status_code=204, responses=describe_errors(*SESSION_ERROR_CODES))
async def revoke_session(session: SessionDep, services: ServicesDep) -> None:
    """Revoke the token and all its renewals."""
    await services.sessions.revoke_session(session)

from pydantic import Field

from safelight.schemas import ApiModel, Identifier


class SignInRequest(ApiModel):
    client_id: Identifier | None = Field(
        default=None, description="Identifies the installation to Plex. Random when omitted."
    )


class SignInPin(ApiModel):
    id: str = Field(description="A secret: whoever polls with it receives the token.")
    code: str
    auth_url: str = Field(description="Plex's sign-in page.")


class SignInStatus(ApiModel):
    """Every field is null until the user has signed in."""

    token: str | None
    account_uuid: str | None
    username: str | None


class RenewedToken(ApiModel):
    token: str

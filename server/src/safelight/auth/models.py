from datetime import datetime

from sqlalchemy import BigInteger
from sqlalchemy.orm import Mapped, mapped_column

from safelight.database import Base


class PendingSignIn(Base):
    """A Plex PIN that the user has yet to claim."""

    __tablename__ = "pending_sign_ins"

    id: Mapped[str] = mapped_column(primary_key=True)
    plex_pin_id: Mapped[int] = mapped_column(BigInteger)
    client_id: Mapped[str]
    expires_at: Mapped[datetime]


class RevokedSession(Base):
    """Kept until every token of the session has expired."""

    __tablename__ = "revoked_sessions"

    id: Mapped[str] = mapped_column(primary_key=True)
    expires_at: Mapped[datetime]

from datetime import datetime
from uuid import UUID

from sqlalchemy import BigInteger, Identity, func
from sqlalchemy.orm import Mapped, mapped_column

from safelight.database import Base


class Event(Base):
    """A screen view or an error. Nothing here identifies an account or an address."""

    __tablename__ = "events"

    id: Mapped[int] = mapped_column(BigInteger, Identity(), primary_key=True)
    device_id: Mapped[UUID]
    type: Mapped[str]
    name: Mapped[str]
    """The screen name or the error code."""
    received_at: Mapped[datetime] = mapped_column(server_default=func.now(), index=True)

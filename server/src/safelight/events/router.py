from fastapi import APIRouter, Depends

from safelight.dependencies import RateLimit, ServicesDep
from safelight.errors import ErrorCode, describe_errors
from safelight.events import service
from safelight.events.schemas import EventBatch

router = APIRouter(tags=["events"])


@router.post(
    "/events",
    status_code=204,
    dependencies=[Depends(RateLimit(lambda settings: settings.event_batches_per_minute))],
    responses=describe_errors(
        ErrorCode.PAYLOAD_TOO_LARGE,
        ErrorCode.INVALID_REQUEST,
        ErrorCode.RATE_LIMITED,
        ErrorCode.DATABASE_UNAVAILABLE,
    ),
)
async def record_events(batch: EventBatch, services: ServicesDep) -> None:
    """Store screen views and error codes for 90 days."""
    await service.record_events(services.database, batch)

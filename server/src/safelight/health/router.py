from typing import Literal

from fastapi import APIRouter, Depends

from safelight.dependencies import RateLimit, ServicesDep
from safelight.errors import ErrorCode, describe_errors
from safelight.health import service
from safelight.schemas import ApiModel

HEALTH_CHECKS_PER_MINUTE = 600

router = APIRouter(tags=["health"])


class Health(ApiModel):
    status: Literal["ok"]


@router.get(
    "/health",
    dependencies=[Depends(RateLimit(lambda _settings: HEALTH_CHECKS_PER_MINUTE))],
    responses=describe_errors(ErrorCode.RATE_LIMITED, ErrorCode.DATABASE_UNAVAILABLE),
)
async def check_health(services: ServicesDep) -> Health:
    """Succeed when this worker reaches the database."""
    await service.check_database(services.database)
    return Health(status="ok")

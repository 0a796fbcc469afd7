from typing import Annotated

from fastapi import APIRouter, Query

from safelight.dependencies import PlexServerDep, RatingKeyPath
from safelight.errors import PLEX_SERVER_ERROR_CODES, describe_errors
from safelight.items import service
from safelight.items.schemas import ItemDetail, MediaItem

MAX_BATCH_SIZE = 100

RatingKeysQuery = Annotated[
    str,
    Query(
        alias="ratingKeys",
        pattern=rf"^[0-9]{{1,18}}(,[0-9]{{1,18}}){{0,{MAX_BATCH_SIZE - 1}}}$",
        description=f"1 to {MAX_BATCH_SIZE} rating keys, separated by commas.",
    ),
]

router = APIRouter(
    prefix="/items", tags=["items"], responses=describe_errors(*PLEX_SERVER_ERROR_CODES)
)


@router.get("")
async def list_existing_items(
    rating_keys: RatingKeysQuery, server: PlexServerDep
) -> list[MediaItem]:
    """Return those of the items that still exist. A failure is an error, never a shorter list."""
    return await service.list_existing_items(server, rating_keys.split(","))


@router.get("/{ratingKey}")
async def get_item(rating_key: RatingKeyPath, server: PlexServerDep) -> ItemDetail:
    """Return a photo, clip or folder with its tags, camera details and ancestors."""
    return await service.get_item_detail(server, rating_key)

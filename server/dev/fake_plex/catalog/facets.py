"""The `Directory` rows of a section's `/year`, `/tag` and `/cluster`."""

import time
from functools import lru_cache

import numpy as np

from dev.fake_plex.catalog.metadata import ASPECT_RATIO, UTC_OFFSET_SECONDS
from dev.fake_plex.catalog.section import Section
from dev.fake_plex.catalog.table import UNDATED, ItemIndex
from dev.fake_plex.responses import JsonObject

# Half a day, so that one day can have several clusters.
CLUSTER_SECONDS = 12 * 3600


def describe_years(section: Section, type_number: int) -> list[JsonObject]:
    """Return the years that have an item of `type_number`, newest first and without counts."""
    index = section.table.get_index()
    is_listed = index.is_present & (index.types == type_number) & (index.years != UNDATED)
    years = np.flatnonzero(np.bincount(index.years[is_listed]))[::-1].tolist()
    return [_describe_value(section, "year", year, str(year)) for year in years]


def describe_tags(section: Section, type_number: int) -> list[JsonObject]:
    """Return the tags that an item of `type_number` has, by title."""
    index = section.table.get_index()
    is_listed = index.is_present & (index.types == type_number)
    tags = [tag for tag, rows in index.rows_by_tag.items() if any(is_listed[row] for row in rows)]
    return [
        _describe_value(section, "tag", index.tag_ids[tag], tag)
        for tag in sorted(tags, key=str.lower)
    ]


@lru_cache(maxsize=8)
def describe_clusters(section_key: str, index: ItemIndex) -> list[JsonObject]:
    """Return the dated groups, newest first. Titles are local dates and the epochs are UTC."""
    timestamps = np.sort(index.timestamps[index.is_present & (index.timestamps != UNDATED)])
    _, starts, sizes = np.unique(
        timestamps // CLUSTER_SECONDS, return_index=True, return_counts=True
    )
    clusters = []
    for cluster_id, (start, size) in enumerate(zip(starts, sizes, strict=True), start=1):
        first, last = int(timestamps[start]), int(timestamps[start + size - 1])
        local_time = time.gmtime(first)
        clusters.append(
            {
                "fastKey": f"/library/sections/{section_key}/all?cluster={cluster_id}",
                "title": time.strftime(f"%b {local_time.tm_mday}, %Y", local_time),
                "id": cluster_id,
                "size": int(size),
                "startsAt": first - UTC_OFFSET_SECONDS,
                "endsAt": last - UTC_OFFSET_SECONDS,
                "avgAR": str(ASPECT_RATIO),
            }
        )
    return clusters[::-1]


def _describe_value(section: Section, field: str, key: int, title: str) -> JsonObject:
    fast_key = f"/library/sections/{section.key}/all?{field}={key}"
    return {"fastKey": fast_key, "key": str(key), "title": title}

"""The only media paths that are passed to Plex, whose image converter fetches any URL given."""

THUMB_PATH_PATTERN = r"/library/metadata/[0-9]{1,18}/(thumb|composite)/[0-9]{1,18}"
PART_PATH_PATTERN = r"/library/parts/[0-9]{1,18}/[0-9]{1,18}/file(\.[A-Za-z0-9]{1,16})?"
IMAGE_PATH_PATTERN = f"({THUMB_PATH_PATTERN}|{PART_PATH_PATTERN})"


def is_part_path(path: str) -> bool:
    return path.startswith("/library/parts/")

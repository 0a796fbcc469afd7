"""Start Safelight's backend for development, in front of a fake Plex with demo accounts."""

import argparse
import asyncio
import os
import secrets
import signal
import sys
from collections.abc import Iterator
from contextlib import contextmanager, suppress
from pathlib import Path

import psycopg
from pydantic import ValidationError
from sqlalchemy import make_url

from dev.database import create_temporary_database, get_database_url, prepare_database
from dev.demo import build_demo_libraries
from dev.demo_accounts import DemoContent, build_photo_pool
from dev.fake_plex.library import Library
from dev.fake_plex.scanner import scan_directory
from dev.fake_plex.service import FakePlex
from dev.fake_plex.synthetic import MAX_ITEM_COUNT, SyntheticLibrary
from dev.sockets import ALL_INTERFACES_HOST, BindError
from dev.stack import serve_with_fake_plex, serve_with_real_plex
from safelight.config import DatabaseSettings

CACHE_DIRECTORY = Path(__file__).parent.parent / ".cache"


def parse_arguments() -> argparse.Namespace:
    parser = argparse.ArgumentParser(prog="python -m dev", description=__doc__)
    parser.add_argument("--host", default=ALL_INTERFACES_HOST, help="default: every interface")
    parser.add_argument("--port", type=int, default=8000, help="default: 8000; 0: a free port")
    parser.add_argument("--plex-port", type=int, default=0, help="default: a free port")
    source = parser.add_mutually_exclusive_group()
    source.add_argument("--photos", type=Path, metavar="DIR", help="serve the photos in DIR")
    source.add_argument("--synthetic", type=int, metavar="COUNT", help="serve COUNT photos")
    source.add_argument("--real-plex", action="store_true", help="use plex.tv, not the fake")
    parser.add_argument(
        "--temporary-database", action="store_true", help="use a database that is dropped on exit"
    )
    arguments = parser.parse_args()
    if arguments.photos and not arguments.photos.is_dir():
        parser.error(f"--photos must be a directory, got {arguments.photos.absolute()}")
    if not 0 <= (arguments.synthetic or 0) <= MAX_ITEM_COUNT:
        parser.error(f"--synthetic must be from 0 to {MAX_ITEM_COUNT}, got {arguments.synthetic}")
    return arguments


@contextmanager
def open_database(database_url: str, *, is_temporary: bool) -> Iterator[str]:
    """Yield the URL of a database that exists and is migrated."""
    DatabaseSettings.model_validate({"database_url": database_url})
    if is_temporary:
        with create_temporary_database(database_url) as temporary_url:
            yield temporary_url
    else:
        prepare_database(database_url)
        yield database_url


def load_secret_key(*, is_temporary: bool) -> str:
    """Return `SECRET_KEY`, or else a random key that lasts as long as the database."""
    if secret_key := os.environ.get("SECRET_KEY"):
        return secret_key
    if is_temporary:
        return secrets.token_hex(32)
    path = CACHE_DIRECTORY / "secret_key"
    if not path.exists():
        CACHE_DIRECTORY.mkdir(exist_ok=True)
        path.touch(mode=0o600)
        path.write_text(secrets.token_hex(32))
    return path.read_text()


def build_content(arguments: argparse.Namespace) -> DemoContent:
    libraries = build_demo_libraries(CACHE_DIRECTORY)
    main_library: Library | SyntheticLibrary = libraries.family_photos
    if arguments.photos:
        main_library = scan_directory(arguments.photos.resolve(), "Photos")
    elif arguments.synthetic is not None:
        main_library = SyntheticLibrary(title="Photos", item_count=arguments.synthetic)
    return DemoContent(libraries, main_library, build_photo_pool(CACHE_DIRECTORY))


def run_stack(arguments: argparse.Namespace, database_url: str) -> None:
    host, port, is_temporary = arguments.host, arguments.port, arguments.temporary_database
    with open_database(database_url, is_temporary=is_temporary) as url:
        settings = {"database_url": url, "secret_key": load_secret_key(is_temporary=is_temporary)}
        if arguments.real_plex:
            asyncio.run(serve_with_real_plex(host, port, settings))
        else:
            plex = FakePlex(host, arguments.plex_port, CACHE_DIRECTORY)
            asyncio.run(serve_with_fake_plex(host, port, settings, plex, build_content(arguments)))


def main() -> None:
    arguments = parse_arguments()
    database_url = get_database_url()
    # During startup, SIGTERM unwinds as Ctrl-C does, which drops a temporary database.
    signal.signal(signal.SIGTERM, signal.default_int_handler)
    try:
        with suppress(KeyboardInterrupt):
            run_stack(arguments, database_url)
    except psycopg.Error as error:
        reason = str(error).splitlines()[0].rpartition("failed: ")[2]
        sys.exit(
            f"Cannot use PostgreSQL at {make_url(database_url)} ({reason}). "
            "Start it, or set DATABASE_URL."
        )
    except ValidationError as error:
        sys.exit(error.errors()[0]["msg"].removeprefix("Value error, "))
    except BindError as error:
        sys.exit(str(error))


if __name__ == "__main__":
    main()

"""The on-disk cache of the generated files."""

import hashlib
import shutil
from collections.abc import Callable, Sequence
from pathlib import Path

from filelock import FileLock

from dev import scenes
from dev.demo import media
from dev.demo.media.writers import write_media_files

GENERATOR_DIRECTORIES = (Path(scenes.__file__).parent, Path(media.__file__).parent)


def prepare_media_directory(
    cache_directory: Path,
    write_files: Callable[[Path], None] = write_media_files,
    source_directories: Sequence[Path] = GENERATOR_DIRECTORIES,
) -> Path:
    """Return the directory that `write_files` filled for the current `source_directories`.

    One process generates the files while the others wait. The directory appears only when complete.
    """
    media_directory = cache_directory / f"demo-media-{_hash_sources(source_directories)}"
    cache_directory.mkdir(parents=True, exist_ok=True)
    with FileLock(cache_directory / "demo-media.lock"):
        if not media_directory.exists():
            staging_directory = cache_directory / "demo-media-staging"
            shutil.rmtree(staging_directory, ignore_errors=True)
            staging_directory.mkdir()
            write_files(staging_directory)
            staging_directory.rename(media_directory)
    return media_directory


def _hash_sources(source_directories: Sequence[Path]) -> str:
    digest = hashlib.sha256()
    for directory in source_directories:
        for path in sorted(directory.rglob("*.py")):
            digest.update(path.read_bytes())
    return digest.hexdigest()[:12]

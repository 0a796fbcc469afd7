"""The description of a photo library that the fake Plex serves.

A library is a tree of folders, photos and clips. It holds no Plex ids: a server assigns those.

    library = Library("Family Photos")
    trip = library.add_folder("2023/Lisbon")
    tram = trip.add(Photo(source=jpeg_path, file_name="IMG_0042.jpg", width=1600, height=1200))
    library.add_playlist("Best of 2023", [tram])
"""

from collections.abc import Iterable, Iterator
from dataclasses import dataclass, field
from datetime import datetime
from functools import cached_property
from pathlib import Path, PurePosixPath
from typing import TypeVar


@dataclass(frozen=True, kw_only=True)
class CameraDetails:
    """EXIF values in Plex's formats, such as `aperture="f/1.8"` and `exposure="1/60"`."""

    make: str | None = None
    model: str | None = None
    lens: str | None = None
    aperture: str | None = None
    exposure: str | None = None
    iso: int | None = None


@dataclass(frozen=True, kw_only=True, eq=False)
class MediaFile:
    """The fields that photos and clips share.

    Attributes:
        source: The bytes of the original. Many items may share one file.
        file_name: The name that Plex reports, with its extension.
        width: The stored width in pixels, before EXIF rotation.
        height: The stored height in pixels, before EXIF rotation.
        title: `None` means `file_name` without its extension, as in Plex.
        taken_at: The camera's local time, naive. `None` makes the item undated.
        conversion_fails: The transcoder refuses the original (500 for a photo, no HLS for a clip).
        thumbnail_source: The thumbnail's image. `None` means the photo or the clip's first frame.
        thumbnail_size: The thumbnail's longest edge in pixels. `None` keeps the source's size.
        thumbnail_fails: The transcoder answers 500 for the thumbnail.
    """

    source: Path
    file_name: str
    width: int
    height: int
    container: str
    title: str | None = None
    taken_at: datetime | None = None
    tags: tuple[str, ...] = ()
    conversion_fails: bool = False
    thumbnail_source: Path | None = None
    thumbnail_size: int | None = None
    thumbnail_fails: bool = False

    @property
    def display_title(self) -> str:
        return self.title or self.file_name.removesuffix(self.extension)

    @cached_property
    def extension(self) -> str:
        """The extension of `file_name` with its dot, in its own case."""
        return PurePosixPath(self.file_name).suffix

    @cached_property
    def size_bytes(self) -> int:
        return self.source.stat().st_size


@dataclass(frozen=True, kw_only=True, eq=False)
class Photo(MediaFile):
    """A still image.

    Attributes:
        container: Plex's name of the format: `jpeg`, `png`, `gif`, `tiff`, `heic` or `raw`.
        orientation: The EXIF value that Plex reports. The transcoder reads the file's own tag.
        conversion_source: What the transcoder decodes when Pillow cannot read `source` (HEIC, RAW).
    """

    container: str = "jpeg"
    orientation: int | None = None
    camera: CameraDetails | None = None
    conversion_source: Path | None = None


@dataclass(frozen=True, kw_only=True, eq=False)
class Clip(MediaFile):
    """A video. HLS segments are encoded from `source`, so PyAV must be able to decode it.

    Attributes:
        container: Plex's name of the format: `mp4`, `mov`, `avi`, `mpegts`, `asf` or `mkv`.
        direct_play_status: The error status (503, 509) of the part without `download=1`.
    """

    duration_ms: int
    container: str = "mp4"
    video_codec: str = "h264"
    audio_codec: str | None = "aac"
    bitrate_kbps: int = 800
    direct_play_status: int | None = None


MediaFileT = TypeVar("MediaFileT", bound=Photo | Clip)


@dataclass(eq=False)
class Folder:
    """A directory of a library, which Plex calls an album. The server decides the order."""

    title: str
    folders: dict[str, "Folder"] = field(default_factory=dict, init=False)
    files: list[Photo | Clip] = field(default_factory=list, init=False)

    def add_folder(self, path: str) -> "Folder":
        """Return the descendant at the `/`-separated `path`, creating the missing levels."""
        folder = self
        for title in path.split("/"):
            folder = folder.folders.setdefault(title, Folder(title))
        return folder

    def add(self, file: MediaFileT) -> MediaFileT:
        """Add `file` to this folder and return it."""
        self.files.append(file)
        return file

    def walk_files(self) -> Iterator[Photo | Clip]:
        """Yield the photos and clips of this folder and of its descendants."""
        for folder in self.folders.values():
            yield from folder.walk_files()
        yield from self.files


@dataclass(frozen=True)
class Playlist:
    """A user-made album. Each of `files` is also in a folder of the same library."""

    title: str
    files: tuple[Photo | Clip, ...]


@dataclass(eq=False)
class Library(Folder):
    """A photo library, which is also its own top-level folder.

    Attributes:
        allows_downloads: `False` makes `download=1` a 403 for everyone but the server's owner.
    """

    allows_downloads: bool = True
    playlists: list[Playlist] = field(default_factory=list, init=False)

    def add_playlist(self, title: str, files: Iterable[Photo | Clip]) -> None:
        self.playlists.append(Playlist(title, tuple(files)))

"""A library from a directory of photos and clips, as Plex's scanner would index it."""

from datetime import datetime
from numbers import Real
from pathlib import Path

import av
from PIL import ExifTags, Image

from dev.fake_plex.library import CameraDetails, Clip, Folder, Library, Photo

PHOTO_CONTAINERS = {
    ".jpg": "jpeg",
    ".jpeg": "jpeg",
    ".png": "png",
    ".gif": "gif",
    ".tif": "tiff",
    ".tiff": "tiff",
    ".webp": "webp",
}
CLIP_CONTAINERS = {
    ".mp4": "mp4",
    ".m4v": "mp4",
    ".mov": "mov",
    ".avi": "avi",
    ".mts": "mpegts",
    ".wmv": "asf",
    ".mkv": "mkv",
}


def scan_directory(directory: Path, title: str) -> Library:
    """Read the headers of the files below `directory`. Hidden and unknown files are skipped."""
    library = Library(title)
    _scan_into(library, directory)
    return library


def _scan_into(folder: Folder, directory: Path) -> None:
    for path in sorted(directory.glob("[!.]*")):
        extension = path.suffix.lower()
        if path.is_dir() and not path.is_symlink():
            _scan_into(folder.add_folder(path.name), path)
        elif path.is_file() and extension in PHOTO_CONTAINERS:
            folder.add(_read_photo(path, PHOTO_CONTAINERS[extension]))
        elif extension in CLIP_CONTAINERS and (
            clip := _read_clip(path, CLIP_CONTAINERS[extension])
        ):
            folder.add(clip)


def _read_photo(path: Path, container: str) -> Photo:
    try:
        with Image.open(path) as image:
            width, height = image.size
            exif = {**image.getexif(), **image.getexif().get_ifd(ExifTags.IFD.Exif)}
    except (OSError, Image.DecompressionBombError):
        width, height, exif = 0, 0, {}  # Plex lists a file that it cannot decode.
    return Photo(
        source=path,
        file_name=path.name,
        width=width,
        height=height,
        container=container,
        taken_at=_parse_exif_time(exif) or _get_modification_time(path),
        orientation=exif.get(ExifTags.Base.Orientation),
        camera=_parse_camera(exif),
    )


def _read_clip(path: Path, container: str) -> Clip | None:
    try:
        reader = av.open(path)
    except av.FFmpegError:
        return None
    with reader:
        if not reader.streams.video:
            return None
        video = reader.streams.video[0].cctx
        return Clip(
            source=path,
            file_name=path.name,
            width=video.width,
            height=video.height,
            container=container,
            taken_at=_get_modification_time(path),
            duration_ms=(reader.duration or 0) * 1000 // av.time_base,
            video_codec=video.codec.canonical_name,
            audio_codec=next(
                (stream.cctx.codec.canonical_name for stream in reader.streams.audio), None
            ),
            bitrate_kbps=reader.bit_rate // 1000,
        )


def _parse_exif_time(exif: dict[int, object]) -> datetime | None:
    text = _get_text(exif, ExifTags.Base.DateTimeOriginal) or ""
    try:
        return datetime.fromisoformat(text.replace(":", "-", 2))
    except ValueError:
        return None


def _parse_camera(exif: dict[int, object]) -> CameraDetails:
    f_number = _get_number(exif, ExifTags.Base.FNumber)
    seconds = _get_number(exif, ExifTags.Base.ExposureTime)
    iso = _get_number(exif, ExifTags.Base.ISOSpeedRatings)
    return CameraDetails(
        make=_get_text(exif, ExifTags.Base.Make),
        model=_get_text(exif, ExifTags.Base.Model),
        lens=_get_text(exif, ExifTags.Base.LensModel),
        aperture=f"f/{f_number:.2g}" if f_number else None,
        exposure=_format_exposure(seconds) if seconds else None,
        iso=round(iso) if iso else None,
    )


def _format_exposure(seconds: float) -> str:
    return f"1/{round(1 / seconds)}" if seconds < 1 else f"{seconds:g}"


def _get_number(exif: dict[int, object], tag: int) -> float | None:
    value = exif.get(tag)
    return float(value) if isinstance(value, Real) and float(value) > 0 else None


def _get_text(exif: dict[int, object], tag: int) -> str | None:
    return str(exif.get(tag, "")).strip("\0 ") or None


def _get_modification_time(path: Path) -> datetime:
    return datetime.fromtimestamp(path.stat().st_mtime).astimezone().replace(tzinfo=None)

"""Writes every file of the manifest."""

import itertools
import os
import random
from concurrent.futures import ThreadPoolExecutor
from functools import partial
from pathlib import Path

import pillow_heif
from PIL import ExifTags, Image

from dev.demo.media import manifest
from dev.demo.media.manifest import ClipSpec, PictureSpec
from dev.scenes.clips import render_pan_frames, write_clip
from dev.scenes.drawing.lens import fade_colors
from dev.scenes.pictures import Scene, render_picture

JPEG_QUALITY = 86
MAX_THREAD_COUNT = 4

# The inverse of the transform that a viewer applies for each EXIF orientation above 1.
STORAGE_TRANSFORMS = {
    2: Image.Transpose.FLIP_LEFT_RIGHT,
    3: Image.Transpose.ROTATE_180,
    4: Image.Transpose.FLIP_TOP_BOTTOM,
    5: Image.Transpose.TRANSPOSE,
    6: Image.Transpose.ROTATE_90,
    7: Image.Transpose.TRANSVERSE,
    8: Image.Transpose.ROTATE_270,
}


def write_media_files(output_directory: Path) -> None:
    pictures = (
        *manifest.PANORAMAS.values(),
        *itertools.chain.from_iterable(manifest.POOL.values()),
        manifest.HEIC_PICTURE,
        manifest.RAW_PICTURE,
        manifest.TIFF_PICTURE,
    )
    writers = (
        *(partial(_write_clip_and_poster, clip) for clip in manifest.CLIPS),
        _write_heic,
        _write_tiff,
        _write_gif,
        _write_oriented_pictures,
        _write_undecodable_files,
        *(partial(_write_picture, picture) for picture in pictures),
    )
    # Threads are enough: NumPy, Pillow and PyAV release the GIL while they work.
    with ThreadPoolExecutor(min(os.cpu_count() or 1, MAX_THREAD_COUNT)) as executor:
        list(executor.map(lambda write: write(output_directory), writers))


def write_oriented_jpeg(upright: Image.Image, path: Path, orientation: int) -> None:
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = orientation
    stored = upright if orientation == 1 else upright.transpose(STORAGE_TRANSFORMS[orientation])
    stored.save(path, quality=JPEG_QUALITY, exif=exif)


def _render_spec(spec: PictureSpec) -> Image.Image:
    return render_picture(spec.scene, spec.variant, spec.size)


def _write_picture(spec: PictureSpec, output_directory: Path) -> None:
    picture = _render_spec(spec)
    picture.save(output_directory / spec.file_name, quality=JPEG_QUALITY)
    if spec.scene in manifest.SLIDE_SCENES:
        faded = fade_colors(picture, spec.variant)
        faded.save(output_directory / spec.faded_file_name, quality=JPEG_QUALITY)


def _write_clip_and_poster(spec: ClipSpec, output_directory: Path) -> None:
    poster = _render_spec(spec.poster)
    poster.save(output_directory / spec.poster.file_name, quality=JPEG_QUALITY)
    write_clip(poster, output_directory / spec.file_name, spec.duration_s, spec.format)


def _write_oriented_pictures(output_directory: Path) -> None:
    for orientation, spec in manifest.PICTURES_BY_ORIENTATION.items():
        path = output_directory / manifest.get_oriented_file_name(orientation)
        write_oriented_jpeg(_render_spec(spec), path, orientation)


def _write_heic(output_directory: Path) -> None:
    pillow_heif.from_pillow(_render_spec(manifest.HEIC_PICTURE)).save(
        output_directory / manifest.HEIC_FILE_NAME, enc_params={"preset": "ultrafast"}
    )


def _write_tiff(output_directory: Path) -> None:
    _render_spec(manifest.TIFF_PICTURE).save(output_directory / manifest.TIFF_FILE_NAME)


def _write_gif(output_directory: Path) -> None:
    picture = render_picture(Scene.PARTY_BALLOONS, 0, manifest.LANDSCAPE_SIZE)
    pan = render_pan_frames(picture, manifest.GIF_SIZE, frame_count=10)
    palette = pan[0].quantize()
    first, *rest = (frame.quantize(palette=palette) for frame in pan + pan[-2:0:-1])
    first.save(output_directory / manifest.GIF_FILE_NAME, append_images=rest, duration=80, loop=0)


def _write_undecodable_files(output_directory: Path) -> None:
    for file_name in (manifest.RAW_FILE_NAME, manifest.CORRUPT_FILE_NAME):
        (output_directory / file_name).write_bytes(random.Random(file_name).randbytes(200_000))

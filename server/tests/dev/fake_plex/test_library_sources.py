from datetime import date

import pytest
from PIL import ExifTags, Image

from dev.fake_plex.samples import create_clip, create_corrupt_photo, create_photo
from dev.fake_plex.scanner import scan_directory
from dev.fake_plex.synthetic import SyntheticLibrary, build_synthetic_table

COUNT_QUERY = {"X-Plex-Container-Start": "0", "X-Plex-Container-Size": "0"}


@pytest.mark.parametrize(
    ("options", "query", "expected_count"),
    [
        ({"shape": "tree"}, "clusterZoomLevel=1", 500),
        ({"shape": "flat"}, "parent=10000001", 500),
        ({"shape": "wide", "folder_count": 40}, "parent=10000001&type=14", 40),
        ({"first_year": 1904, "last_year": 1904}, "clusterZoomLevel=1&year=1904", 500),
        ({"single_date": date(2020, 2, 29)}, "originallyAvailableAt=2020-02-29T12:00", 500),
    ],
)
async def test_a_synthetic_library_follows_its_options(
    server, photo_pool, get_container, options, query, expected_count
):
    library = SyntheticLibrary(title="Large", item_count=500, **options)
    server.add_section(library.title, build_synthetic_table(library, photo_pool))

    container = await get_container(f"/library/sections/2/all?{query}", headers=COUNT_QUERY)

    assert container["totalSize"] == expected_count


def test_the_seed_determines_a_synthetic_library(photo_pool):
    first, repeated, other = (
        build_synthetic_table(SyntheticLibrary(title="Large", item_count=50, seed=seed), photo_pool)
        for seed in (1, 1, 2)
    )

    assert first.timestamps == repeated.timestamps != other.timestamps


def test_a_scan_finds_the_visible_photos_and_clips(tmp_path):
    (tmp_path / "Trip").mkdir()
    create_clip(tmp_path / "Trip" / "waves.mov")
    create_photo(tmp_path / "loose.PNG")
    create_photo(tmp_path / ".hidden.jpg")
    create_corrupt_photo(tmp_path / "corrupt.jpg")
    (tmp_path / "notes.txt").touch()

    library = scan_directory(tmp_path, "Photos")

    assert [file.file_name for file in library.files] == ["corrupt.jpg", "loose.PNG"]
    assert [clip.duration_ms for clip in library.folders["Trip"].files] == [3000]


def test_a_scan_reads_the_exif_date_and_exposure(tmp_path):
    exif = Image.Exif()
    exif.get_ifd(ExifTags.IFD.Exif).update(
        {ExifTags.Base.DateTimeOriginal: "2019:12:31 23:30:00", ExifTags.Base.ExposureTime: 0.004}
    )
    Image.new("RGB", (8, 8)).save(tmp_path / "party.jpg", exif=exif)

    [photo] = scan_directory(tmp_path, "Photos").files

    assert (photo.taken_at.isoformat(), photo.camera.exposure) == ("2019-12-31T23:30:00", "1/250")

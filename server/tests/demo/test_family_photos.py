import itertools
from datetime import date, timedelta
from pathlib import Path

import pytest

from dev.demo.family_photos import build_family_photos
from dev.demo.items import get_scene

DATES = [date(2027, 1, 1), date(2027, 7, 5), date(2027, 12, 31), date(2028, 2, 29)]


def build_library(today=DATES[0]):
    return build_family_photos(Path("media"), today)


def walk_folders(folder):
    for child in folder.folders.values():
        yield child
        yield from walk_folders(child)


def list_capture_dates(library):
    return [item.taken_at.date() for item in library.walk_files() if item.taken_at]


@pytest.mark.parametrize("today", DATES)
def test_newest_item_is_from_yesterday(today):
    assert max(list_capture_dates(build_library(today))) == today - timedelta(days=1)


@pytest.mark.parametrize("today", DATES)
@pytest.mark.parametrize("day_offset", [-1, 0, 1])
def test_earlier_years_have_photos_on_the_days_around_today(today, day_offset):
    day = today + timedelta(days=day_offset)

    years = {
        taken_on.year
        for taken_on in list_capture_dates(build_library(today))
        if (taken_on.month, taken_on.day) == (day.month, day.day) and taken_on < day
    }

    assert len(years) >= 2


@pytest.mark.parametrize("today", DATES[1:])
def test_titles_do_not_depend_on_the_date(today):
    expected = [item.display_title for item in build_library().walk_files()]

    assert [item.display_title for item in build_library(today).walk_files()] == expected


def test_camera_roll_has_1000_numbered_items():
    titles = [item.display_title for item in build_library().folders["Camera Roll"].files]

    assert titles == [f"IMG_{number:04}" for number in range(1, 1001)]


def test_folder_covers_differ():
    covers = [folder.files[0].source for folder in walk_folders(build_library()) if folder.files]

    assert len(set(covers)) == len(covers)


@pytest.mark.parametrize("title", ["Camera Roll", "Beach days"])
def test_adjacent_items_show_different_scenes(title):
    scenes = [get_scene(item) for item in build_library().folders[title].files]

    assert all(first != second for first, second in itertools.pairwise(scenes))

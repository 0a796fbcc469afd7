from concurrent.futures import ThreadPoolExecutor
from unittest.mock import Mock

import pytest

from dev.demo.cache import prepare_media_directory


def test_concurrent_callers_generate_the_files_once(tmp_path):
    write_files = Mock()

    with ThreadPoolExecutor(4) as executor:
        list(executor.map(prepare_media_directory, [tmp_path] * 4, [write_files] * 4))

    assert write_files.call_count == 1


def test_changed_generator_source_regenerates_the_files(tmp_path):
    write_files = Mock()
    source_path = tmp_path / "generator.py"
    source_path.write_text("SEED = 1")
    prepare_media_directory(tmp_path, write_files, [tmp_path])

    source_path.write_text("SEED = 2")
    prepare_media_directory(tmp_path, write_files, [tmp_path])

    assert write_files.call_count == 2


def test_files_of_a_failed_run_are_discarded(tmp_path):
    def write_then_fail(output_directory):
        (output_directory / "partial.jpg").touch()
        raise OSError("disk full")

    with pytest.raises(OSError, match="disk full"):
        prepare_media_directory(tmp_path, write_then_fail)

    media_directory = prepare_media_directory(tmp_path, lambda path: (path / "whole.jpg").touch())

    assert [path.name for path in media_directory.iterdir()] == ["whole.jpg"]

from urllib.parse import parse_qsl, urlsplit

import pytest
from hypothesis import given
from hypothesis import strategies as st

from safelight.plex.allowlist import RequestNotAllowedError, build_target


@pytest.mark.parametrize(
    ("path", "parameters"),
    [
        ("/:/scrobble", {}),
        ("/:/timeline", {}),
        ("/library/sections/1/refresh", {}),
        ("/security/token", {}),
        ("/status/sessions/terminate", {}),
        ("/library/metadata/1", {"checkFiles": 1}),
        ("/photo/:/transcode", {"url": "http://nas.example/"}),
        ("/photo/:/transcode", {"url": "/library/sections/1/refresh"}),
    ],
)
def test_state_changing_request_cannot_be_built(path, parameters):
    with pytest.raises(RequestNotAllowedError):
        build_target(path, parameters)


@given(
    path=st.sampled_from(
        [
            "/library/sections/1/all",
            "/library/metadata/1,2",
            "/library/parts/1/2/file.jpg",
            "/video/:/transcode/universal/session/ab/base/00001.ts",
        ]
    ),
    index=st.integers(0, 60),
    separator=st.sampled_from(["..", "/../", "//", "\\", "?", "#", "%2f", "%252f", "\n", "@", ";"]),
)
def test_path_with_an_inserted_separator_cannot_be_built(path, index, separator):
    with pytest.raises(RequestNotAllowedError):
        build_target(path[:index] + separator + path[index:], {})


@given(st.text())
def test_any_value_stays_one_parameter(text):
    target = urlsplit(build_target("/library/sections/1/all", {"title": text}))

    assert (target.path, target.fragment) == ("/library/sections/1/all", "")
    assert parse_qsl(target.query, keep_blank_values=True) == [("title", text)]


def test_operator_is_encoded_except_for_its_equals_sign():
    target = build_target("/library/sections/1/all", {"originallyAvailableAt<<": "2024-01-01"})

    assert target == "/library/sections/1/all?originallyAvailableAt%3C%3C=2024-01-01"

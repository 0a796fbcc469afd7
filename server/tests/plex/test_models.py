import json

import pytest
from hypothesis import given
from hypothesis import strategies as st

from safelight.errors import ApiError
from safelight.items.mapping import build_page_items
from safelight.plex.account_models import ResourceList
from safelight.plex.http import parse_reply
from safelight.plex.models import MAX_STRING_LENGTH, Item, Listing, Media, Part, Section

PHOTO_ROW = {"ratingKey": "81", "key": "/library/metadata/81", "type": "photo"}
SERVER_ROW = {"clientIdentifier": "a1", "name": "Den", "provides": "server", "accessToken": "token"}

field_names = st.sampled_from(
    [field.alias for model in (Item, Media, Part) for field in model.model_fields.values()]
    + ["Media", "Part"]
)
json_values = st.recursive(
    st.none() | st.booleans() | st.integers() | st.floats() | st.text(),
    lambda children: st.lists(children, max_size=3) | st.dictionaries(field_names, children),
    max_leaves=10,
)


def parse_rows(rows, model=Item, element="Metadata"):
    reply = json.dumps({"MediaContainer": {"size": len(rows), element: rows}})
    return parse_reply(reply, Listing[model]).rows


def parse_servers(rows):
    return parse_reply(json.dumps(rows), ResourceList).servers


@given(
    json_values | st.dictionaries(field_names, json_values).map(lambda fields: PHOTO_ROW | fields)
)
def test_any_row_leaves_its_neighbours_at_their_offsets(row):
    items = build_page_items(parse_rows([PHOTO_ROW, row, PHOTO_ROW]), "1", start=0)

    first, _, last = (json.loads(item.model_dump_json()) for item in items)
    assert first["rating_key"] == last["rating_key"] == "81"


@given(st.text() | json_values.map(json.dumps))
def test_reply_without_a_container_is_an_error(text):
    with pytest.raises(ApiError, match="malformed"):
        parse_reply(text, Listing[Item])


@pytest.mark.parametrize(
    ("fields", "expected"),
    [
        ({}, "photo"),
        ({"key": "/library/metadata/81/children"}, "folder"),
        ({"type": "clip"}, "clip"),
        ({"type": "movie"}, None),
    ],
)
def test_kind_follows_the_type_and_the_key(fields, expected):
    assert parse_rows([PHOTO_ROW | fields])[0].kind == expected


@pytest.mark.parametrize("value", [False, 0, "0"])
def test_scalars_are_coerced(value):
    row = {"key": 3, "type": "photo", "title": 2023, "allowSync": value}

    [section] = parse_rows([row], Section, "Directory")

    assert (section.key, section.title, section.allow_sync) == ("3", "2023", False)


def test_malformed_optional_fields_are_dropped():
    row = PHOTO_ROW | {"thumb": "http://nas.example/a.jpg", "originallyAvailableAt": "0000-00-00"}

    [item] = parse_rows([row])

    assert (item.rating_key, item.thumb, item.originally_available_at) == ("81", None, None)


def test_overlong_string_is_dropped():
    [item] = parse_rows([PHOTO_ROW | {"title": "a" * (MAX_STRING_LENGTH + 1)}])

    assert (item.rating_key, item.title) == ("81", None)


def test_optimized_copy_is_ignored():
    versions = [{"width": width, "Part": [{"size": width}]} for width in (1920, 640)]

    [item] = parse_rows([PHOTO_ROW | {"Media": versions}])

    assert (item.media.width, item.part.size) == (1920, 1920)


def test_players_are_not_servers():
    rows = [
        SERVER_ROW | {"provides": "client,server"},
        SERVER_ROW | {"name": "TV", "provides": "player"},
        SERVER_ROW | {"name": "Phone", "provides": "client", "accessToken": None},
    ]

    assert [server.name for server in parse_servers(rows)] == ["Den"]


def test_connection_keeps_only_its_scheme_host_and_port():
    connections = [{"uri": "https://user:pass@nas.example:8443/:/scrobble?key=1#"}, {"uri": "/a"}]

    [server] = parse_servers([SERVER_ROW | {"connections": connections}])

    assert [connection.uri for connection in server.connections] == ["https://nas.example:8443"]


@given(st.text() | st.text().map("https://{}".format) | st.text("htps:/[]@.1%"))
def test_any_connection_uri_leaves_the_server_listed(uri):
    assert len(parse_servers([SERVER_ROW | {"connections": [{"uri": uri}]}])) == 1


def test_reply_with_too_many_values_is_not_parsed():
    with pytest.raises(ApiError, match="exceeds 200000 values"):
        parse_rows([{}] * 100_001)

import pytest

from tests.support.backend import get_error

DEVICE_ID = "6f1c1f0e-3d5b-4b53-9c55-0d1f6f0a7c11"
SCREEN_EVENT = {"type": "screen", "name": "Timeline"}


async def test_events_are_stored_with_nothing_else(anonymous_client, database):
    events = [
        SCREEN_EVENT,
        {"type": "error", "code": "not_found"},
        {"type": "error", "code": "save_failed"},
    ]

    response = await anonymous_client.post(
        "/events", json={"deviceId": DEVICE_ID, "events": events}
    )

    rows = database.execute(
        "SELECT to_jsonb(events) - 'id' - 'received_at' FROM events ORDER BY id"
    )
    assert response.status_code == 204
    assert [row for (row,) in rows] == [
        {"device_id": DEVICE_ID, "type": "screen", "name": "Timeline"},
        {"device_id": DEVICE_ID, "type": "error", "name": "not_found"},
        {"device_id": DEVICE_ID, "type": "error", "name": "save_failed"},
    ]


@pytest.mark.parametrize(
    "fields",
    [
        {"events": [{"type": "screen", "name": "Honeymoon"}]},
        {"events": [{"type": "error", "code": "Honeymoon"}]},
        {"events": [{"type": "Honeymoon"}]},
        {"events": [SCREEN_EVENT | {"Honeymoon": 1}]},
        {"deviceId": "Honeymoon"},
    ],
    ids=str,
)
async def test_free_text_is_rejected_and_not_echoed(anonymous_client, fields):
    batch = {"deviceId": DEVICE_ID, "events": [SCREEN_EVENT]} | fields

    response = await anonymous_client.post("/events", json=batch)

    assert get_error(response) == (422, "invalid_request")
    assert "Honeymoon" not in response.text

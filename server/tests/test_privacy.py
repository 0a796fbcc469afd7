import logging

import pytest

from dev.fake_plex.faults import Fault
from tests.support.backend import get_error, get_json
from tests.support.images import get_thumbnail
from tests.support.tour import SEARCH_TEXT, list_library_requests, run_tour


@pytest.fixture
async def logging_backend(start_backend, caplog):
    """A backend under Uvicorn whose every log record, Uvicorn's included, reaches `caplog`."""
    backend = await start_backend(use_tcp=True)
    caplog.set_level(logging.DEBUG)
    for name in ["safelight", "uvicorn", "uvicorn.error", "uvicorn.access"]:
        caplog.set_level(logging.DEBUG, name)
        logging.getLogger(name).propagate = True
    for client_logger_name in ["httpx", "httpcore"]:
        logging.getLogger(client_logger_name).setLevel(logging.WARNING)
    return backend


@pytest.fixture
async def tour_responses(backend, owner, server, photo, clip):
    return await run_tour(backend, owner, server, photo, clip)


@pytest.mark.usefixtures("tour_responses")
async def test_plex_receives_only_allowlisted_gets_and_the_pin_post(plex):
    entries = plex.request_log.entries

    assert all(entry.is_allowed for entry in entries)
    assert [
        (entry.target, entry.method, entry.path) for entry in entries if entry.method != "GET"
    ] == [("plex.tv", "POST", "/api/v2/pins")]


async def test_no_response_holds_a_plex_token_or_file_path(tour_responses, owner, server, section):
    secrets = [owner.token, server.get_access_token(owner), section.directory]

    text = "".join(f"{response.headers}{response.text}" for response in tour_responses)

    assert [secret for secret in secrets if secret in text] == []


async def test_every_response_forbids_sniffing_and_shared_caching(tour_responses):
    headers = [response.headers for response in tour_responses]

    assert {header["X-Content-Type-Options"] for header in headers} == {"nosniff"}
    assert {header["Cache-Control"].split(",")[0] for header in headers} == {"private", "no-store"}


async def test_log_holds_route_templates_and_nothing_private(
    logging_backend, owner, server, photo, clip, caplog
):
    sign_in, *_ = await run_tour(logging_backend, owner, server, photo, clip)

    templates = logging_backend.app.openapi()["paths"].keys() - {"/image"}
    private_values = [
        *[sign_in.json()["token"], owner.token, server.get_access_token(owner)],
        *[sign_in.url.path, photo.title, SEARCH_TEXT, "file.jpg", server.machine_identifier],
    ]
    assert [template for template in templates if f" {template} " not in caplog.text] == []
    assert [value for value in private_values if value in caplog.text] == []


async def test_failed_image_is_logged_without_its_path(logging_backend, server, photo, caplog):
    await get_thumbnail(logging_backend.create_client(server=server), photo, 240)

    assert "GET /image 401" in caplog.text
    assert "thumb" not in caplog.text


async def test_unhandled_exception_is_reported_without_its_message(logging_backend, caplog):
    @logging_backend.app.get("/failing")
    async def raise_error(title: str):
        raise LookupError(title)

    response = await logging_backend.create_client().get("/failing", params={"title": "Honeymoon"})

    assert get_error(response) == (500, "internal_error")
    assert "LookupError" in caplog.text
    assert "Honeymoon" not in caplog.text + response.text


async def test_error_bodies_quote_no_parameter(client, plex, photo, clip):
    plex.faults.add(Fault(kind="disconnect", path="/library"))

    responses = [
        await client.get(path, params=parameters)
        for path, parameters in list_library_requests(photo, clip)
    ]

    assert {response.json()["message"] for response in responses} == {
        "The connection to Plex failed."
    }


@pytest.mark.parametrize("has_share", [False, True], ids=["no share", "share without the library"])
async def test_warm_caches_give_another_account_nothing(
    backend, client, server, guest, photo, clip, has_share
):
    if has_share:
        server.share_with(guest, section_keys=[])
    guest_client = await backend.sign_in(guest, server)

    for path, parameters in list_library_requests(photo, clip):
        assert (await client.get(path, params=parameters)).status_code == 200
        assert (await guest_client.get(path, params=parameters)).status_code in {403, 404}


async def test_server_list_is_not_shared_during_a_plex_tv_outage(backend, client, plex, guest):
    guest_client = await backend.sign_in(guest)
    await get_json(client, "/servers")

    plex.account_service.state = "down"

    assert get_error(await guest_client.get("/servers")) == (503, "upstream_failed")

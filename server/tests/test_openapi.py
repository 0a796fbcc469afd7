import asyncio
import json
from pathlib import Path

import hypothesis
import pytest
import schemathesis
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from safelight.main import build_api

DOCUMENT = json.loads((Path(__file__).parents[1] / "openapi.json").read_text())
OPERATIONS = [(method, path) for path, methods in DOCUMENT["paths"].items() for method in methods]
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]


def test_committed_document_is_current():
    assert build_api().openapi() == DOCUMENT


@pytest.mark.usefixtures("photo", "clip")
@pytest.mark.parametrize(("method", "path"), OPERATIONS)
async def test_generated_requests_get_documented_responses(
    start_backend, owner, server, method, path
):
    backend = await start_backend(use_tcp=True, sign_ins_per_minute=1000)
    headers = {"Authorization": f"Bearer {await backend.fetch_token(owner)}"}
    operation = schemathesis.openapi.from_dict(DOCUMENT)[path][method]
    cases = operation.as_strategy()
    if operation.body or operation.query:
        cases |= operation.as_strategy(generation_mode=schemathesis.GenerationMode.NEGATIVE)

    @hypothesis.settings(max_examples=25, suppress_health_check=list(hypothesis.HealthCheck))
    @hypothesis.given(cases)
    def check_case(case):
        # With a random server or library, nearly every request would end at the same 404.
        if "serverId" in (case.query or {}):
            case.query["serverId"] = server.machine_identifier
        if "key" in (case.path_parameters or {}):
            case.path_parameters["key"] = "1"
        case.call_and_validate(
            base_url=backend.url, headers=headers, checks=CHECKS, allow_redirects=False
        )

    await asyncio.to_thread(check_case)

import json

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, settings
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from tests.support.processes import SERVER_DIRECTORY

DOCUMENT = json.loads((SERVER_DIRECTORY / "openapi.json").read_bytes())
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]


def fuzz_operation(operation, mode, route_ids, create_token):
    @settings(
        max_examples=6,
        derandomize=True,
        database=None,
        deadline=None,
        phases=[Phase.generate],
        suppress_health_check=list(HealthCheck),
    )
    @given(operation.as_strategy(generation_mode=mode))
    def check_case(case):
        # Generated ids name no row, and would leave successful replies unchecked.
        for name in case.path_parameters or {}:
            case.path_parameters[name] = route_ids[name]
        if mode is GenerationMode.POSITIVE and "fairId" in (case.query or {}):
            case.query["fairId"] = route_ids["fair_id"]
        headers = {
            "Authorization": f"Bearer {create_token()}",
            "Accept-Encoding": "identity",
        }
        case.call_and_validate(headers=headers, checks=CHECKS)

    check_case()


def list_modes(operation):
    has_input = operation.body or operation.query
    return list(GenerationMode) if has_input else [GenerationMode.POSITIVE]


def test_document_is_current(app):
    assert json.loads(json.dumps(app.spec)) == DOCUMENT


@pytest.mark.parametrize("role", ["seeker", "company_staff", "fair_staff"])
def test_replies_match_the_document(request, app, sign_in, route_ids, mailbox, role):
    user = request.getfixturevalue(role).user
    schema = schemathesis.openapi.from_wsgi("/openapi.json", app)
    operations = [result.ok() for result in schema.get_all_operations()]
    # Account deletion goes last, since the other operations need the account.
    for operation in sorted(operations, key=lambda item: item.label == "DELETE /me"):
        for mode in list_modes(operation):
            fuzz_operation(operation, mode, route_ids, lambda: sign_in(user).token)

"""Sends requests that Schemathesis generates from openapi.yaml to the WSGI application."""

from unittest.mock import patch

import pytest
from django.core.wsgi import get_wsgi_application
from django.db import connection
from hypothesis import HealthCheck, given, seed, settings, strategies
from rest_framework.status import is_success
from schemathesis import GenerationMode, checks

from config.tests.access_rules import get_authorized_caller
from config.tests.api_schema import OPERATIONS
from config.tests.callers import CLIENT_BUILDERS
from core.tests.helpers import roll_back_changes

HTTP_OPERATION_IDS = [name for name in OPERATIONS if name != "subscribeToEvents"]
OPERATION_IDS_WITH_INPUT = [
    name
    for name, operation in OPERATIONS.items()
    if operation.path_parameters or operation.query or operation.body
]
CHECKS = [
    checks.not_a_server_error,
    checks.status_code_conformance,
    checks.content_type_conformance,
    checks.response_schema_conformance,
]


@pytest.fixture(autouse=True)
def _keep_database_connection():
    """Django closes the connection around a request, which would end the test's transaction."""
    with patch.object(connection, "close_if_unusable_or_obsolete"):
        yield


@pytest.fixture
def send_and_validate(operation_id, membership):
    """A function that sends a case as an authorized caller, then rolls back every change."""
    client = CLIENT_BUILDERS[get_authorized_caller(operation_id)](membership)
    headers = {"Authorization": client.defaults.get("HTTP_AUTHORIZATION", "")}
    application = get_wsgi_application()

    def send_case(case):
        with roll_back_changes():
            return case.call_and_validate(app=application, headers=headers, checks=CHECKS)

    return send_case


def draw_mixed_values(data, generated, valid):
    """Return `generated`, or `valid` with one generated field, which passes more validation."""
    if not (generated and isinstance(generated, dict)) or data.draw(strategies.booleans()):
        return generated
    name = data.draw(strategies.sampled_from(list(generated)))
    return valid | {name: generated[name]}


@pytest.mark.parametrize("operation_id", HTTP_OPERATION_IDS)
def test_success_response_matches_its_schema(operation_id, example, send_and_validate):
    inputs = {name: value for name, value in vars(example).items() if value}

    response = send_and_validate(OPERATIONS[operation_id].Case(**inputs))

    assert is_success(response.status_code)


@pytest.mark.parametrize("mode", GenerationMode, ids=lambda mode: mode.value)
@pytest.mark.parametrize("operation_id", OPERATION_IDS_WITH_INPUT)
@seed(1)
@settings(max_examples=12, deadline=None, database=None, suppress_health_check=list(HealthCheck))
@given(data=strategies.data())
def test_generated_request_gets_a_documented_response(
    operation_id, mode, example, send_and_validate, data
):
    case = data.draw(OPERATIONS[operation_id].as_strategy(mode))
    case.query = draw_mixed_values(data, case.query, example.query)
    case.body = draw_mixed_values(data, case.body, example.body)
    if example.path_parameters and data.draw(strategies.booleans()):
        case.path_parameters = example.path_parameters

    send_and_validate(case)

import json
from unittest import mock

import pytest

from core.logging import JsonFormatter

PHONE = "+447400123456"


@pytest.fixture(autouse=True)
def _format_as_json(caplog):
    caplog.handler.setFormatter(JsonFormatter())
    caplog.set_level("INFO", "core.middleware")


@pytest.fixture
def _failed_request(anonymous_client):
    anonymous_client.raise_request_exception = False
    with mock.patch("sos.views.find_alert_by_token", side_effect=ValueError(PHONE)):
        yield


def test_request_is_logged_with_its_id(anonymous_client, caplog):
    response = anonymous_client.get("/config")

    assert json.loads(caplog.text)["requestId"] == response["X-Request-ID"]


def test_request_is_logged_by_route_pattern(anonymous_client, caplog):
    anonymous_client.get("/alerts/secret-token/ack")

    assert json.loads(caplog.text)["route"] == "alerts/<str:token>/ack"


@pytest.mark.usefixtures("_failed_request")
def test_exception_is_logged_with_its_type(anonymous_client, caplog):
    anonymous_client.get("/alerts/secret-token/ack")

    assert json.loads(caplog.text.splitlines()[0])["exception"] == "ValueError"


@pytest.mark.usefixtures("_failed_request")
@pytest.mark.parametrize("private_value", [PHONE, "secret-token"])
def test_exception_is_logged_without_its_text_or_the_path(anonymous_client, caplog, private_value):
    anonymous_client.get("/alerts/secret-token/ack")

    assert private_value not in caplog.text

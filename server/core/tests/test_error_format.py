import pytest

from core.tests.helpers import get_refusal


def post_raw_body(client, body, content_type="application/json"):
    return client.post("/auth/code", body, content_type=content_type)


def test_oversized_body_is_refused(anonymous_client):
    response = anonymous_client.post("/auth/code", {"phone": "1" * 3_000_000})

    assert get_refusal(response) == (413, "payload_too_large")


@pytest.mark.parametrize(
    "body",
    ["[" * 20_000, "[" * 1000 + "]" * 1000, "{", b"\xff", "[]", "null", '{"phone": "\\ud800"}'],
    ids=["unclosed", "deep", "truncated", "not UTF-8", "array", "null", "lone surrogate"],
)
def test_malformed_body_is_refused(anonymous_client, body):
    assert get_refusal(post_raw_body(anonymous_client, body)) == (400, "invalid_input")


def test_other_media_type_is_refused(anonymous_client):
    response = post_raw_body(anonymous_client, "phone=1", content_type="text/plain")

    assert get_refusal(response) == (415, "unsupported_media_type")


def test_unknown_path_is_not_found(anonymous_client):
    assert get_refusal(anonymous_client.get("/unknown")) == (404, "not_found")


def test_unknown_method_is_refused(anonymous_client):
    assert get_refusal(anonymous_client.put("/config")) == (405, "method_not_allowed")


def test_unhandled_exception_is_a_server_error(anonymous_client, settings):
    del settings.TERMS_VERSION
    anonymous_client.raise_request_exception = False

    assert get_refusal(anonymous_client.get("/config")) == (500, "server_error")


def test_field_errors_use_camel_case_names(therapist_client):
    response = therapist_client.post("/memberships", {"spaId": "not a UUID"})

    assert list(response.json()["fieldErrors"]) == ["spaId"]

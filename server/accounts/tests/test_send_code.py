from datetime import timedelta
from unittest import mock

import pytest

from accounts.models import SignInCode
from accounts.tests.factories import UserFactory
from accounts.tests.sign_in import PHONE, read_sent_code, request_code
from core.tests.helpers import get_refusal, run_concurrently
from dev.sms import read_sent_messages
from notifications.sms import SmsError


def send_codes(client, clock, count):
    for _ in range(count):
        assert request_code(client).status_code == 200
        clock.shift(timedelta(seconds=60))


def resend_code(client):
    return client.post("/auth/resend", {"phone": PHONE})


@pytest.mark.parametrize(
    "phone",
    [
        "+44 07400 123456",
        "+44 (0)7400-123456",
        "\u202a+44\u202f7400\u00a0123456\u202c",
        "+٤٤٧٤٠٠١٢٣٤٥٦",
    ],
)
def test_every_notation_reaches_one_number(anonymous_client, phone):
    request_code(anonymous_client, phone)

    assert [message["to"] for message in read_sent_messages()] == [PHONE]


@pytest.mark.parametrize("phone", ["07400123456", "+44 7400", "call me"])
def test_invalid_number_is_refused(anonymous_client, phone):
    assert get_refusal(request_code(anonymous_client, phone)) == (400, "invalid_phone")


def test_country_outside_the_allowed_list_is_refused(anonymous_client, settings):
    settings.SIGN_IN_COUNTRY_CODES = ["US"]

    assert get_refusal(request_code(anonymous_client)) == (400, "country_not_supported")


def test_response_does_not_reveal_an_account(anonymous_client):
    known_response = request_code(anonymous_client, UserFactory().phone)

    assert known_response.content == request_code(anonymous_client).content


def test_code_is_not_stored_in_plain_text(anonymous_client):
    request_code(anonymous_client)

    assert read_sent_code() not in SignInCode.objects.values_list().get()


def test_expired_token_is_ignored(therapist_client, clock):
    clock.shift(timedelta(days=31))

    assert request_code(therapist_client).status_code == 200


def test_gateway_failure_is_reported(anonymous_client):
    with mock.patch("dev.sms.FakeSmsGateway.send_message", side_effect=SmsError):
        response = request_code(anonymous_client)

    assert get_refusal(response) == (503, "sms_unavailable")


def test_resend_within_60_seconds_is_refused(anonymous_client, clock):
    request_code(anonymous_client, "+44 (0)7400-123456")
    clock.shift(timedelta(seconds=59))

    assert get_refusal(resend_code(anonymous_client)) == (429, "resend_interval_not_elapsed")


def test_refusal_states_the_remaining_wait(anonymous_client, clock):
    request_code(anonymous_client)
    clock.shift(timedelta(seconds=20))

    response = resend_code(anonymous_client)

    assert (response["Retry-After"], response.json()["retryAfterSec"]) == ("40", 40)


def test_sixth_resend_in_an_hour_is_refused(anonymous_client, clock):
    send_codes(anonymous_client, clock, 6)

    assert get_refusal(resend_code(anonymous_client)) == (429, "resend_limit_exceeded")


def test_resend_limit_ends_an_hour_after_the_first_send(anonymous_client, clock):
    send_codes(anonymous_client, clock, 6)
    clock.shift(timedelta(minutes=54))

    assert resend_code(anonymous_client).status_code == 200


@pytest.mark.django_db(transaction=True)
def test_concurrent_requests_share_the_last_resend(anonymous_client, clock):
    send_codes(anonymous_client, clock, 5)

    responses = run_concurrently([lambda: resend_code(anonymous_client)] * 20)

    assert sorted(response.status_code for response in responses) == [200] + [429] * 19


@pytest.mark.django_db(transaction=True)
def test_concurrent_resends_send_one_sms(anonymous_client, clock, send_sms_mock):
    send_codes(anonymous_client, clock, 5)
    send_sms_mock.reset_mock()

    run_concurrently([lambda: resend_code(anonymous_client)] * 20)

    assert len(send_sms_mock.call_args_list) == 1


def test_ip_limit_ignores_forwarded_for_header(anonymous_client, settings):
    settings.SIGN_IN_REQUESTS_PER_IP_PER_HOUR = 1
    request_code(anonymous_client, headers={"X-Forwarded-For": "192.0.2.1"})

    response = request_code(
        anonymous_client, "+447400123457", headers={"X-Forwarded-For": "192.0.2.2"}
    )

    assert get_refusal(response) == (429, "rate_limit_exceeded")

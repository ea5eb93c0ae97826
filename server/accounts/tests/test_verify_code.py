from datetime import timedelta
from unittest import mock

import pytest

from accounts.tests.sign_in import (
    PHONE,
    read_sent_code,
    request_code,
    verify_code,
    verify_wrong_code,
)
from core.tests.helpers import get_refusal, run_concurrently
from therapists.tests.factories import TherapistFactory


def request_known_code(client, code):
    with mock.patch("secrets.randbelow", return_value=code):
        request_code(client)


def fail_verification(client, count):
    request_code(client)
    for _ in range(count):
        verify_wrong_code(client)


def sign_in(client):
    request_code(client)
    return verify_code(client, read_sent_code())


def test_new_number_has_no_profile(anonymous_client):
    assert sign_in(anonymous_client).json()["hasProfile"] is False


def test_known_number_has_a_profile(anonymous_client):
    TherapistFactory(user__phone=PHONE)

    assert sign_in(anonymous_client).json()["hasProfile"] is True


def test_suspended_account_is_refused(anonymous_client):
    TherapistFactory(user__phone=PHONE, user__is_active=False)

    assert get_refusal(sign_in(anonymous_client)) == (403, "account_suspended")


@pytest.mark.parametrize("typed_code", ["١٢٣٤٥٦", "123 456", "123-456", "１２３４５６"])
def test_code_is_read_in_any_notation(anonymous_client, typed_code):
    request_known_code(anonymous_client, 123456)

    assert verify_code(anonymous_client, typed_code).status_code == 200


def test_wrong_code_is_refused(anonymous_client):
    request_code(anonymous_client)

    assert get_refusal(verify_wrong_code(anonymous_client)) == (400, "invalid_sign_in_code")


def test_code_expires_after_10_minutes(anonymous_client, clock):
    request_code(anonymous_client)
    clock.shift(timedelta(minutes=10))

    response = verify_code(anonymous_client, read_sent_code())

    assert get_refusal(response) == (400, "sign_in_code_expired")


def test_code_works_once(anonymous_client):
    sign_in(anonymous_client)

    assert verify_code(anonymous_client, read_sent_code()).status_code == 400


@pytest.mark.django_db(transaction=True)
def test_code_works_once_under_concurrent_requests(anonymous_client):
    request_known_code(anonymous_client, 123456)
    # This creates the attempt log, whose insertion would otherwise serialize the two requests.
    verify_wrong_code(anonymous_client)

    responses = run_concurrently([lambda: verify_code(anonymous_client, "123456")] * 2)

    assert sorted(response.status_code for response in responses) == [200, 400]


@pytest.mark.django_db(transaction=True)
def test_concurrent_wrong_codes_get_five_attempts(anonymous_client):
    request_code(anonymous_client)

    responses = run_concurrently([lambda: verify_wrong_code(anonymous_client)] * 8)

    assert sorted(response.status_code for response in responses) == [400] * 4 + [429] * 4


def test_new_code_replaces_the_old_one(anonymous_client, clock):
    request_known_code(anonymous_client, 111111)
    clock.shift(timedelta(minutes=1))
    request_known_code(anonymous_client, 222222)

    assert verify_code(anonymous_client, "111111").status_code == 400


def test_fifth_wrong_code_locks_verification(anonymous_client):
    fail_verification(anonymous_client, 4)

    assert get_refusal(verify_wrong_code(anonymous_client)) == (429, "attempt_limit_exceeded")


def test_resend_does_not_end_the_lockout(anonymous_client, clock):
    fail_verification(anonymous_client, 5)
    clock.shift(timedelta(minutes=9))

    assert get_refusal(sign_in(anonymous_client)) == (429, "attempt_limit_exceeded")


def test_lockout_ends_after_10_minutes(anonymous_client, clock):
    fail_verification(anonymous_client, 5)
    clock.shift(timedelta(minutes=10))

    assert sign_in(anonymous_client).status_code == 200


def test_twenty_wrong_codes_lock_verification_for_a_day(anonymous_client, clock):
    for _ in range(5):
        fail_verification(anonymous_client, 4)
        clock.shift(timedelta(hours=1))

    assert sign_in(anonymous_client).json()["retryAfterSec"] == 23 * 3600

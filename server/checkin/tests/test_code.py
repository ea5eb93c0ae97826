from datetime import timedelta

import pytest

from bookings.tests.factories import create_booking
from checkin.tests.requests import enter_code
from core.tests.helpers import get_refusal, reload_record, run_concurrently

CODE = "123456"
WRONG_CODE = "654321"


@pytest.fixture
def booking(membership):
    return create_booking(membership, code=CODE)


def enter_wrong_codes(client, count):
    for _ in range(count):
        enter_code(client, WRONG_CODE)


@pytest.mark.parametrize("typed_code", [CODE, "123 456", "١٢٣٤٥٦"])
def test_correct_code_checks_in(therapist_client, booking, typed_code):
    enter_code(therapist_client, typed_code)

    assert reload_record(booking).status == "checked_in"


def test_check_in_records_its_method(therapist_client, booking):
    assert enter_code(therapist_client, CODE).json()["checkInMethod"] == "code"


def test_wrong_code_is_refused(therapist_client, booking):
    assert get_refusal(enter_code(therapist_client, WRONG_CODE)) == (400, "invalid_check_in_code")


def test_code_before_the_window_is_refused(therapist_client, membership):
    create_booking(membership, code=CODE, starts_in_min=31)

    assert get_refusal(enter_code(therapist_client, CODE)) == (400, "invalid_check_in_code")


def test_code_of_two_bookings_is_refused(therapist_client, membership, booking):
    create_booking(membership, code=CODE, starts_in_min=-50)

    assert get_refusal(enter_code(therapist_client, CODE)) == (409, "ambiguous_booking")


def test_fifth_wrong_code_locks_entry_without_any_booking(therapist_client, membership):
    enter_wrong_codes(therapist_client, 4)

    assert get_refusal(enter_code(therapist_client, WRONG_CODE)) == (429, "code_entry_locked")


def test_correct_code_is_refused_during_the_lockout(therapist_client, booking):
    enter_wrong_codes(therapist_client, 5)

    assert get_refusal(enter_code(therapist_client, CODE)) == (429, "code_entry_locked")


def test_lockout_lasts_10_minutes_from_the_fifth_failure(therapist_client, booking, clock):
    enter_wrong_codes(therapist_client, 4)
    clock.shift(timedelta(minutes=9))

    assert enter_code(therapist_client, WRONG_CODE).json()["retryAfterSec"] == 600


def test_entry_works_after_the_lockout(therapist_client, booking, clock):
    enter_wrong_codes(therapist_client, 5)
    clock.shift(timedelta(minutes=10))

    assert enter_code(therapist_client, CODE).status_code == 200


def test_failures_older_than_10_minutes_do_not_count(therapist_client, booking, clock):
    enter_wrong_codes(therapist_client, 4)
    clock.shift(timedelta(minutes=10))

    assert enter_code(therapist_client, WRONG_CODE).status_code == 400


def test_success_does_not_reset_the_failure_count(therapist_client, booking):
    enter_wrong_codes(therapist_client, 4)
    enter_code(therapist_client, CODE)

    assert enter_code(therapist_client, WRONG_CODE).status_code == 429


def test_repeated_code_is_a_success_and_never_a_failure(therapist_client, booking):
    status_codes = [enter_code(therapist_client, CODE).status_code for _ in range(7)]

    assert status_codes == [200] * 7


@pytest.mark.django_db(transaction=True)
def test_concurrent_wrong_codes_get_five_attempts(therapist_client, booking):
    responses = run_concurrently([lambda: enter_code(therapist_client, WRONG_CODE)] * 12)

    assert sorted(response.status_code for response in responses) == [400] * 4 + [429] * 8

from datetime import timedelta

import pytest
from django.test import Client

from accounts.tests.factories import UserFactory
from accounts.tests.sign_in import PHONE, read_sent_code
from bookings.tests.factories import create_booking
from core.tests.helpers import reload_record
from notifications.sms import SmsError

pytestmark = pytest.mark.usefixtures("db", "clock")


@pytest.fixture
def phone(client, therapist):
    """The number of `therapist`, to which the first page has sent a code."""
    request_code(client, therapist.user.phone)
    return therapist.user.phone


def request_code(client, phone):
    return client.post("/delete-account", {"phone": phone})


def confirm_deletion(client, phone, **overrides):
    form = {"phone": phone, "code": read_sent_code(phone), "confirmation": "DELETE"}
    return client.post("/delete-account/confirm", form | overrides)


def test_first_page_asks_for_the_number(client):
    assert 'name="phone"' in client.get("/delete-account").text


def test_code_and_confirmation_delete_the_account(client, therapist, phone):
    confirm_deletion(client, phone)

    assert reload_record(therapist).deleted_at is not None


def test_deletion_signs_the_app_out(client, therapist_client, phone):
    confirm_deletion(client, phone)

    assert therapist_client.get("/therapists/me").status_code == 401


def test_account_without_a_profile_is_deleted(client):
    user = UserFactory()
    request_code(client, user.phone)

    confirm_deletion(client, user.phone)

    assert reload_record(user).phone is None


@pytest.mark.parametrize("overrides", [{"code": "12345"}, {"confirmation": "yes"}], ids=str)
def test_wrong_entry_deletes_nothing(client, therapist, phone, overrides):
    confirm_deletion(client, phone, **overrides)

    assert reload_record(therapist).deleted_at is None


def test_wrong_confirmation_does_not_consume_the_code(client, phone):
    confirm_deletion(client, phone, confirmation="yes")

    assert "Your account is deleted" in confirm_deletion(client, phone).text


def test_expired_code_is_explained(client, phone, clock):
    clock.shift(timedelta(minutes=10))

    assert "That code has expired" in confirm_deletion(client, phone).text


def test_five_wrong_codes_lock_the_page(client, phone):
    for _ in range(5):
        confirm_deletion(client, phone, code="12345")

    assert "Try again in 10 minutes" in confirm_deletion(client, phone).text


def test_page_shares_the_resend_limit_of_the_app(anonymous_client, phone):
    assert anonymous_client.post("/auth/code", {"phone": phone}).status_code == 429


def test_blocker_names_the_next_step(client, membership, phone):
    create_booking(membership)

    assert "Ask Lotus House Spa to complete or reassign it" in confirm_deletion(client, phone).text


def test_number_without_an_account_also_gets_the_code_page(client):
    assert f"sent a code to {PHONE}" in request_code(client, PHONE).text


def test_missing_account_is_reported_after_the_code(client):
    request_code(client, PHONE)

    assert "Nothing to delete" in confirm_deletion(client, PHONE).text


def test_invalid_number_stays_in_the_form(client):
    assert 'value="+44 12"' in request_code(client, "+44 12").text


def test_gateway_failure_is_explained(client, send_sms_mock):
    send_sms_mock.side_effect = SmsError

    assert "couldn't send the text" in request_code(client, PHONE).text


def test_form_requires_a_csrf_token(phone):
    assert confirm_deletion(Client(enforce_csrf_checks=True), phone).status_code == 403

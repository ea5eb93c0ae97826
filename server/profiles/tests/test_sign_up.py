import pytest
from django.conf import settings

from accounts.tests.clients import create_user_client
from accounts.tests.factories import UserFactory
from core.tests.helpers import get_refusal


@pytest.fixture
def new_user_client(db, clock):
    return create_user_client(UserFactory())


def sign_up(client, **overrides):
    body = {
        "displayName": "Asha Nair",
        "ageConfirmed": True,
        "termsVersion": settings.TERMS_VERSION,
    }
    return client.post("/therapists", body | overrides)


def test_profile_is_required_before_sign_up(new_user_client):
    assert get_refusal(new_user_client.get("/therapists/me")) == (403, "profile_required")


def test_sign_up_stores_the_time_of_the_age_confirmation(new_user_client):
    sign_up(new_user_client)

    assert new_user_client.get("/therapists/me").json()["ageConfirmedAt"] == "2027-01-08T20:00:00Z"


def test_whitespace_in_the_name_is_normalized(new_user_client):
    response = sign_up(new_user_client, displayName="  Asha \n Nair ")

    assert response.json()["displayName"] == "Asha Nair"


@pytest.mark.parametrize(
    ("field_name", "value"),
    [("ageConfirmed", False), ("displayName", "  "), ("displayName", "a" * 81)],
)
def test_invalid_field_is_named(new_user_client, field_name, value):
    response = sign_up(new_user_client, **{field_name: value})

    assert list(response.json()["fieldErrors"]) == [field_name]


def test_outdated_terms_are_refused(new_user_client):
    response = sign_up(new_user_client, termsVersion="2001-01-01")

    assert get_refusal(response) == (409, "terms_outdated")


def test_second_sign_up_is_refused(therapist_client):
    assert get_refusal(sign_up(therapist_client)) == (409, "profile_exists")

import pytest

from core.tests.helpers import get_result_values
from spas.models import SpaManager

MANAGER = {"name": "Dana Cole", "phone": "+1 (510) 555-0150", "email": "dana@spa.example"}


def post_spa(client, **overrides):
    body = {
        "name": "Cedar & Salt",
        "city": "Berkeley",
        "countryCode": "US",
        "timezone": "America/Los_Angeles",
        "currency": "USD",
        "emergencyPhoneNumber": "911",
        "managers": [MANAGER],
    }
    return client.post("/partner/spas", body | overrides)


def test_created_spa_is_searchable(platform_client, therapist_client):
    post_spa(platform_client)

    assert get_result_values(therapist_client.get("/spas?q=cedar"), "name") == ["Cedar & Salt"]


def test_manager_phone_is_stored_in_e164(platform_client):
    post_spa(platform_client)

    assert SpaManager.objects.get().phone == "+15105550150"


def test_manager_contacts_are_hidden_from_therapists(platform_client, therapist_client):
    post_spa(platform_client)

    assert MANAGER["email"] not in therapist_client.get("/spas").text


@pytest.mark.parametrize(
    ("field_name", "value", "expected"),
    [
        ("countryCode", "us", "US"),
        ("currency", "usd", "USD"),
        ("emergencyPhoneNumber", "9-1-1", "911"),
    ],
)
def test_field_is_normalized(platform_client, field_name, value, expected):
    assert post_spa(platform_client, **{field_name: value}).json()[field_name] == expected


@pytest.mark.parametrize(
    ("overrides", "expected_path"),
    [
        ({"timezone": "Pacific Time"}, "timezone"),
        ({"countryCode": "USA"}, "countryCode"),
        ({"currency": "$"}, "currency"),
        ({"emergencyPhoneNumber": "none"}, "emergencyPhoneNumber"),
        ({"managers": []}, "managers"),
        ({"managers": [MANAGER, MANAGER | {"email": "dana"}]}, "managers.1.email"),
    ],
)
def test_invalid_field_is_named(platform_client, overrides, expected_path):
    assert list(post_spa(platform_client, **overrides).json()["fieldErrors"]) == [expected_path]

import pytest

from profiles.tests.requests import update_profile


@pytest.mark.parametrize(
    "fields",
    [
        {"displayName": "a" * 80},
        {"bio": ""},
        {"bio": "a" * 500},
        {"experienceYears": 0},
        {"experienceYears": 60},
        {"specialties": list("abcdefghijkl")},
        {"specialties": ["a" * 40]},
    ],
)
def test_value_at_its_limit_is_saved(therapist_client, fields):
    update_profile(therapist_client, bio="Calm hands", experienceYears=5)

    update_profile(therapist_client, **fields)

    assert fields.items() <= therapist_client.get("/therapists/me").json().items()


@pytest.mark.parametrize(
    ("fields", "field_path", "expected_text"),
    [
        ({"displayName": "a" * 81}, "displayName", "80"),
        ({"displayName": " \n "}, "displayName", "blank"),
        ({"bio": "a" * 501}, "bio", "500"),
        ({"bio": "a\0b"}, "bio", "Null"),
        ({"experienceYears": -1}, "experienceYears", "0"),
        ({"experienceYears": 61}, "experienceYears", "60"),
        ({"specialties": list("abcdefghijklm")}, "specialties", "12"),
        ({"specialties": ["Thai", "a" * 41]}, "specialties.1", "40"),
    ],
)
def test_refusal_names_the_field_and_its_limit(therapist_client, fields, field_path, expected_text):
    field_errors = update_profile(therapist_client, **fields).json()["fieldErrors"]

    assert expected_text in field_errors[field_path][0]


@pytest.mark.parametrize(
    ("emoji", "emoji_count", "expected_status_code"),
    [("🌿", 500, 200), ("🌿", 501, 400), ("👍🏽", 250, 200), ("👍🏽", 251, 400)],
)
def test_bio_length_counts_code_points(therapist_client, emoji, emoji_count, expected_status_code):
    response = update_profile(therapist_client, bio=emoji * emoji_count)

    assert response.status_code == expected_status_code


def test_refused_update_saves_no_field(therapist_client):
    update_profile(therapist_client, bio="Calm hands", experienceYears=61)

    assert therapist_client.get("/therapists/me").json()["bio"] == ""


def test_omitted_fields_are_kept(therapist_client):
    expected_profile = update_profile(therapist_client, bio="Calm", specialties=["Thai"]).json()

    assert update_profile(therapist_client).json() == expected_profile


def test_name_becomes_one_line(therapist_client):
    response = update_profile(therapist_client, displayName=" Лена \n Ким ")

    assert response.json()["displayName"] == "Лена Ким"


def test_repeated_specialty_is_saved_once(therapist_client):
    response = update_profile(therapist_client, specialties=["Thai", "Reiki", "THAI"])

    assert response.json()["specialties"] == ["Thai", "Reiki"]


def test_therapist_cannot_set_the_priority_status(therapist_client):
    response = update_profile(therapist_client, priorityStatus="active")

    assert response.json()["priorityStatus"] == "none"

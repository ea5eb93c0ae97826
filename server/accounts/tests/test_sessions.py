from datetime import timedelta

from accounts.tests.clients import create_token_client, create_user_client
from core.tests.helpers import get_refusal


def get_profile(client):
    return client.get("/therapists/me")


def create_refreshed_client(client):
    return create_token_client(client.post("/auth/refresh").json()["accessToken"])


def test_missing_token_is_refused(anonymous_client):
    assert get_refusal(get_profile(anonymous_client)) == (401, "not_authenticated")


def test_token_expires_after_30_days(therapist_client, clock):
    clock.shift(timedelta(days=30, seconds=1))

    assert get_profile(therapist_client).status_code == 401


def test_refreshed_token_outlives_the_original(therapist_client, clock):
    clock.shift(timedelta(days=29))
    refreshed_client = create_refreshed_client(therapist_client)
    clock.shift(timedelta(days=29))

    assert get_profile(refreshed_client).status_code == 200


def test_refresh_keeps_the_original_token_valid(therapist_client):
    create_refreshed_client(therapist_client)

    assert get_profile(therapist_client).status_code == 200


def test_sign_out_revokes_every_token_of_the_session(therapist_client):
    create_refreshed_client(therapist_client).post("/auth/sign-out")

    assert get_profile(therapist_client).status_code == 401


def test_sign_in_on_another_phone_revokes_the_token(therapist, therapist_client):
    create_user_client(therapist.user)

    assert get_profile(therapist_client).status_code == 401

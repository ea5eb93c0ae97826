from datetime import timedelta
from uuid import uuid4

import pytest

from accounts.tests.clients import create_user_client
from core.tests.helpers import get_refusal, run_concurrently
from sos.tests.deliveries import deliver_texts
from sos.tests.requests import get_alert, raise_alert, update_alert
from spas.tests.factories import MembershipFactory, SpaFactory

pytestmark = pytest.mark.usefixtures("membership")


@pytest.fixture
def colleague_client(spa):
    return create_user_client(MembershipFactory(spa=spa).therapist.user)


def test_profile_names_the_active_alert(therapist_client, alert_id):
    assert therapist_client.get("/therapists/me").json()["activeSosId"] == alert_id


def test_repeated_request_returns_the_same_alert(therapist_client, spa, clock):
    alert = raise_alert(therapist_client, spa).json()
    clock.shift(timedelta(seconds=10))

    assert raise_alert(therapist_client, spa, id=alert["id"]).json() == alert


def test_repeated_request_does_not_reopen_a_closed_alert(therapist_client, spa, alert_id):
    update_alert(therapist_client, alert_id, status="resolved")

    assert raise_alert(therapist_client, spa, id=alert_id).json()["status"] == "resolved"


def test_second_active_alert_is_refused(therapist_client, spa, alert_id):
    assert get_refusal(raise_alert(therapist_client, spa)) == (409, "sos_already_active")


@pytest.mark.django_db(transaction=True)
def test_concurrent_requests_create_one_active_alert(therapist_client, spa):
    responses = run_concurrently([lambda: raise_alert(therapist_client, spa)] * 5)

    assert sorted(response.status_code for response in responses) == [201] + [409] * 4


@pytest.mark.django_db(transaction=True)
def test_concurrent_retries_send_one_text(therapist_client, spa):
    alert_id = str(uuid4())

    run_concurrently([lambda: raise_alert(therapist_client, spa, id=alert_id)] * 5)

    assert len(deliver_texts()) == 1


def test_alert_can_follow_a_closed_one(therapist_client, spa, alert_id):
    update_alert(therapist_client, alert_id, status="false_alarm")

    assert raise_alert(therapist_client, spa).status_code == 201


def test_alert_at_another_spa_is_refused(therapist_client):
    assert get_refusal(raise_alert(therapist_client, SpaFactory())) == (403, "membership_required")


def test_incomplete_location_is_dropped(therapist_client, spa):
    assert raise_alert(therapist_client, spa, lat=41.5).json()["lat"] is None


def test_late_location_is_stored(therapist_client, alert_id):
    update_alert(therapist_client, alert_id, lat=0, lng=-87.5)

    alert = get_alert(therapist_client, alert_id).json()
    assert (alert["lat"], alert["lng"]) == (0, -87.5)


@pytest.mark.parametrize("status", ["resolved", "false_alarm"])
def test_therapist_closes_the_alert(therapist_client, alert_id, status):
    update_alert(therapist_client, alert_id, status=status)

    assert get_alert(therapist_client, alert_id).json()["status"] == status


def test_repeated_closing_changes_nothing(therapist_client, alert_id, clock):
    alert = update_alert(therapist_client, alert_id, status="resolved").json()
    clock.shift(timedelta(seconds=10))

    assert update_alert(therapist_client, alert_id, status="resolved").json() == alert


def test_removed_member_can_close_the_alert(therapist_client, spa_client, membership, alert_id):
    spa_client.patch(f"/partner/memberships/{membership.id}", {"status": "removed"})

    assert update_alert(therapist_client, alert_id, status="resolved").status_code == 200


@pytest.mark.parametrize("fields", [{"status": "false_alarm"}, {"lat": 1, "lng": 2}], ids=str)
def test_closed_alert_cannot_change(therapist_client, alert_id, fields):
    update_alert(therapist_client, alert_id, status="resolved")

    assert get_refusal(update_alert(therapist_client, alert_id, **fields)) == (409, "sos_closed")


@pytest.mark.parametrize("fields", [{}, {"status": "active"}, {"lat": 91, "lng": 0}], ids=str)
def test_invalid_update_is_refused(therapist_client, alert_id, fields):
    assert get_refusal(update_alert(therapist_client, alert_id, **fields)) == (400, "invalid_input")


def test_colleague_cannot_read_the_alert(colleague_client, alert_id):
    assert get_alert(colleague_client, alert_id).status_code == 404


def test_colleague_cannot_close_the_alert(colleague_client, alert_id):
    assert update_alert(colleague_client, alert_id, status="resolved").status_code == 404


def test_colleague_cannot_reuse_the_id(colleague_client, spa, alert_id):
    assert raise_alert(colleague_client, spa, id=alert_id).status_code == 404

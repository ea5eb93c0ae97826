from datetime import timedelta

import pytest

from core.tests.helpers import get_result_values
from partners.tests.clients import create_partner_client
from sos.tests.requests import acknowledge_alert, get_alert, raise_alert, update_alert
from spas.tests.factories import SpaFactory


@pytest.fixture
def other_spa_client(db):
    return create_partner_client(spa=SpaFactory())


def test_alert_gives_the_spa_the_phone_number(spa_client, therapist, alert_id):
    response = spa_client.get("/partner/sos")

    assert get_result_values(response, "therapistPhone") == [therapist.user.phone]


def test_filter_selects_one_status(spa_client, therapist_client, spa, alert_id):
    update_alert(therapist_client, alert_id, status="resolved")
    raise_alert(therapist_client, spa)

    assert get_result_values(spa_client.get("/partner/sos?status=resolved"), "id") == [alert_id]


def test_therapist_sees_the_acknowledgement(spa_client, therapist_client, alert_id):
    acknowledge_alert(spa_client, alert_id)

    assert get_alert(therapist_client, alert_id).json()["acknowledgedAt"] == "2027-01-08T20:00:00Z"


def test_repeated_acknowledgement_changes_nothing(spa_client, alert_id, clock):
    alert = acknowledge_alert(spa_client, alert_id).json()
    clock.shift(timedelta(minutes=1))

    assert acknowledge_alert(spa_client, alert_id).json() == alert


def test_other_spa_does_not_see_the_alert(other_spa_client, alert_id):
    assert other_spa_client.get("/partner/sos").json()["results"] == []


def test_other_spa_cannot_acknowledge(other_spa_client, alert_id):
    assert acknowledge_alert(other_spa_client, alert_id).status_code == 404

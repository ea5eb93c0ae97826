import pytest
from django.test import Client

from sos.tests.deliveries import deliver_texts
from sos.tests.requests import get_alert, update_alert


@pytest.fixture
def link(alert_id):
    """The link at the end of the manager's SMS."""
    return deliver_texts()[0].split()[-1]


def test_page_names_the_therapist(client, link):
    assert "Asha Nair needs help" in client.get(link).text


def test_page_shows_the_time_at_the_spa(client, link):
    assert "14:00 on 8 January" in client.get(link).text


def test_opening_the_link_does_not_acknowledge(client, therapist_client, alert_id, link):
    client.get(link)

    assert get_alert(therapist_client, alert_id).json()["acknowledgedAt"] is None


def test_button_acknowledges_without_a_cookie(therapist_client, alert_id, link):
    Client(enforce_csrf_checks=True).post(link)

    assert get_alert(therapist_client, alert_id).json()["acknowledgedAt"] == "2027-01-08T20:00:00Z"


def test_page_confirms_the_acknowledgement(client, link):
    assert "a manager has seen this" in client.post(link, follow=True).text


def test_altered_link_is_not_found(client, link):
    assert client.post(link.replace("/alerts/", "/alerts/0")).status_code == 404


def test_page_of_a_closed_alert_has_no_phone_number(
    client, therapist_client, therapist, alert_id, link
):
    update_alert(therapist_client, alert_id, status="resolved")

    assert therapist.user.phone not in client.get(link).text

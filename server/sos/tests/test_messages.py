from datetime import timedelta

import pytest

from bookings.tests.factories import create_booking
from dev.sms import read_sent_messages
from notifications.tasks import enqueue_due_deliveries
from profiles.tests.requests import update_profile
from sos.links import build_acknowledgement_url
from sos.models import SosAlert
from sos.tasks import repeat_unacknowledged_alerts
from sos.tests.deliveries import deliver_texts
from sos.tests.requests import acknowledge_alert, raise_alert, update_alert
from spas.tests.factories import SpaManagerFactory

pytestmark = pytest.mark.usefixtures("membership")


def count_repeats(clock, *, duration_min):
    """Run the periodic tasks once a minute, and return the number of further texts."""
    previous_count = len(deliver_texts())
    for _ in range(duration_min):
        clock.shift(timedelta(minutes=1))
        repeat_unacknowledged_alerts()
        enqueue_due_deliveries()
    return len(deliver_texts()) - previous_count


def test_every_manager_gets_a_text_and_an_email(therapist_client, spa, mailoutbox):
    first, second = spa.managers.get(), SpaManagerFactory(spa=spa)
    raise_alert(therapist_client, spa)

    enqueue_due_deliveries()

    assert {message["to"] for message in read_sent_messages()} == {first.phone, second.phone}
    assert {email.to[0] for email in mailoutbox} == {first.email, second.email}


def test_long_non_latin_text_has_every_detail_and_the_whole_link(
    therapist_client, therapist, membership
):
    update_profile(therapist_client, displayName="Лена")
    create_booking(membership, status="checked_in", room="Room 4")

    raise_alert(therapist_client, membership.spa, lat=41.87811, lng=-87.62979)

    assert deliver_texts()[0].splitlines() == [
        "SOS: Лена needs help at Lotus House Spa.",
        "Where: Room 4",
        "Location: 41.87811,-87.62979",
        f"Call: {therapist.user.phone}",
        f"Confirm you've seen this: {build_acknowledgement_url(SosAlert.objects.get())}",
    ]


def test_text_leaves_out_unknown_details(alert_id):
    labels = [line.partition(":")[0] for line in deliver_texts()[0].splitlines()]

    assert labels == ["SOS", "Call", "Confirm you've seen this"]


def test_first_location_is_sent_at_once(therapist_client, alert_id):
    deliver_texts()

    update_alert(therapist_client, alert_id, lat=41.5, lng=-87.5)

    assert "41.50000,-87.50000" in deliver_texts()[0]


def test_second_location_sends_no_text(therapist_client, alert_id):
    update_alert(therapist_client, alert_id, lat=41.5, lng=-87.5)
    expected_texts = deliver_texts()

    update_alert(therapist_client, alert_id, lat=41.6, lng=-87.5)

    assert deliver_texts() == expected_texts


@pytest.mark.parametrize(
    ("status", "outcome"), [("resolved", "is safe"), ("false_alarm", "says it was a false alarm")]
)
def test_managers_are_told_the_outcome(therapist_client, alert_id, status, outcome):
    update_alert(therapist_client, alert_id, status=status)

    assert f"SOS closed at Lotus House Spa: Asha Nair {outcome}." in deliver_texts()


@pytest.mark.parametrize(("duration_min", "expected_count"), [(1, 0), (2, 1), (5, 2)])
def test_alert_is_repeated_every_two_minutes(alert_id, clock, duration_min, expected_count):
    assert count_repeats(clock, duration_min=duration_min) == expected_count


def test_repeats_end_after_30_minutes(alert_id, clock):
    assert count_repeats(clock, duration_min=36) == 15


def test_acknowledgement_ends_the_repeats(spa_client, alert_id, clock):
    acknowledge_alert(spa_client, alert_id)

    assert count_repeats(clock, duration_min=4) == 0


def test_closing_ends_the_repeats(therapist_client, alert_id, clock):
    update_alert(therapist_client, alert_id, status="resolved")

    assert count_repeats(clock, duration_min=4) == 0

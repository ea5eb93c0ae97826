from datetime import timedelta

import pytest
from icalendar import Calendar
from rest_framework.test import APIClient

from bookings.services import update_booking
from bookings.tests.factories import create_booking
from core.tests.helpers import count_queries
from profiles.tests.requests import delete_account
from spas.tests.factories import MembershipFactory


@pytest.fixture
def feed_url(therapist_client):
    return enable_feed(therapist_client)


def enable_feed(client):
    return client.put("/calendar-feed").json()["url"]


def get_feed(url):
    """Request `url` as a calendar app does, without credentials."""
    return APIClient().get(url, headers={"Accept": "text/calendar"})


def list_events(url):
    return Calendar.from_ical(get_feed(url).content).walk("VEVENT")


def test_feed_is_off_by_default(therapist_client):
    assert therapist_client.get("/calendar-feed").json() == {"url": None}


def test_repeated_enabling_keeps_the_url(therapist_client, feed_url):
    assert enable_feed(therapist_client) == feed_url


def test_feed_is_served_as_a_calendar(feed_url):
    assert get_feed(feed_url)["Content-Type"] == "text/calendar; charset=utf-8"


def test_feed_asks_for_an_hourly_refresh(feed_url):
    assert "REFRESH-INTERVAL;VALUE=DURATION:PT1H" in get_feed(feed_url).text.splitlines()


def test_event_has_the_service_time_and_spa(feed_url, dubai_membership):
    booking = create_booking(dubai_membership)

    (event,) = list_events(feed_url)

    assert (event["summary"], event["location"]) == ("Swedish massage", "Dune Spa, Dubai")
    assert (event.start, event.end) == (booking.start_at, booking.end_at)


@pytest.mark.parametrize(
    "text", ["Stones, oil; steam", "Facial\nEND:VEVENT\nBEGIN:VEVENT", r"Back\neck", "指圧" * 60]
)
def test_service_name_stays_text(feed_url, membership, text):
    create_booking(membership, service_name=text)

    assert [event["summary"] for event in list_events(feed_url)] == [text]


@pytest.mark.parametrize("field_name", ["client_display_name", "client_id", "room", "notes"])
def test_feed_has_no_client_data(feed_url, membership, field_name):
    create_booking(membership, **{field_name: "Confidential"})

    (event,) = list_events(feed_url)

    assert b"Confidential" not in event.to_ical()


def test_moved_booking_keeps_its_uid(feed_url, membership):
    booking = create_booking(membership)
    (event,) = list_events(feed_url)
    start_at = booking.start_at + timedelta(days=1)

    update_booking(booking=booking, start_at=start_at)

    (moved_event,) = list_events(feed_url)
    assert (moved_event["uid"], moved_event.start) == (event["uid"], start_at)


@pytest.mark.parametrize(
    ("status", "expected_statuses"),
    [("pending", ["TENTATIVE"]), ("confirmed", ["CONFIRMED"]), ("cancelled", []), ("no_show", [])],
)
def test_event_follows_the_status_of_its_booking(feed_url, membership, status, expected_statuses):
    create_booking(membership, status=status)

    assert [event["status"] for event in list_events(feed_url)] == expected_statuses


@pytest.mark.parametrize(("day_offset", "expected_count"), [(-8, 0), (-7, 1), (180, 1), (181, 0)])
def test_feed_spans_7_days_back_and_180_ahead(feed_url, membership, day_offset, expected_count):
    create_booking(membership, starts_in_min=day_offset * 24 * 60)

    assert len(list_events(feed_url)) == expected_count


def test_feed_omits_other_therapists(feed_url, spa, membership):
    create_booking(MembershipFactory(spa=spa))

    assert list_events(feed_url) == []


def test_feed_omits_a_spa_that_removed_the_therapist(feed_url, therapist):
    create_booking(MembershipFactory(therapist=therapist, status="removed"), status="completed")

    assert list_events(feed_url) == []


def test_revoked_url_is_not_found(therapist_client, feed_url):
    therapist_client.delete("/calendar-feed")

    assert get_feed(feed_url).status_code == 404


def test_enabling_after_revocation_serves_only_a_new_url(therapist_client, feed_url):
    therapist_client.delete("/calendar-feed")

    new_url = enable_feed(therapist_client)

    assert (get_feed(feed_url).status_code, get_feed(new_url).status_code) == (404, 200)


def test_url_of_a_deleted_account_is_not_found(therapist_client, feed_url):
    delete_account(therapist_client)

    assert get_feed(feed_url).status_code == 404


def test_query_count_is_independent_of_the_row_count(feed_url, therapist, membership):
    create_booking(membership)
    expected_count = count_queries(lambda: get_feed(feed_url))
    for starts_in_min in (100, 200, 300):
        create_booking(MembershipFactory(therapist=therapist), starts_in_min=starts_in_min)

    assert count_queries(lambda: get_feed(feed_url)) == expected_count

from datetime import date, timedelta

import pytest

from accounts.tests.clients import create_user_client
from availability.models import AvailabilityOverride
from availability.tests.requests import (
    build_override,
    delete_override,
    parse_ranges,
    post_override,
    put_override,
)
from bookings.tests.factories import create_booking
from core.tests.helpers import count_queries, get_refusal, reload_record, run_concurrently
from spas.tests.factories import MembershipFactory

pytestmark = pytest.mark.usefixtures("membership")


def list_overrides(client):
    return client.get("/availability/overrides").json()["results"]


def create_days_off(therapist, day_count):
    days = [date(2027, 6, 1) + timedelta(days=index) for index in range(day_count)]
    AvailabilityOverride.objects.bulk_create(
        AvailabilityOverride(therapist=therapist, start_date=day, end_date=day) for day in days
    )


def test_time_off_is_saved(therapist_client, override):
    expected = {"id": override["id"], **build_override("2027-01-15", "2027-01-17")}

    assert list_overrides(therapist_client) == [expected]


def test_hours_of_one_date_are_saved_in_order(therapist_client):
    response = post_override(therapist_client, "2027-01-15", hours="14:00-18:00 9:00-12:00")

    assert response.json()["ranges"] == parse_ranges("09:00-12:00", "14:00-18:00")


def test_list_starts_with_the_earliest_override(therapist_client, override):
    earlier_override = post_override(therapist_client, "2027-01-10").json()

    assert list_overrides(therapist_client) == [earlier_override, override]


@pytest.mark.parametrize(
    ("now", "expected_count"), [("2027-01-18T11:59Z", 1), ("2027-01-18T12:00Z", 0)]
)
def test_override_is_listed_until_it_has_ended_in_every_time_zone(
    therapist_client, override, clock, now, expected_count
):
    clock.move_to(now)

    assert len(list_overrides(therapist_client)) == expected_count


@pytest.mark.parametrize(
    ("start_date", "end_date", "hours", "expected_reason"),
    [
        ("2027-01-16", "2027-01-15", "", "invalid_input"),
        ("2027-01-06", "2027-01-07", "", "invalid_input"),
        ("2027-02-29", "2027-03-01", "", "invalid_input"),
        ("2027-01-15", "9999-12-31", "", "invalid_input"),
        ("2027-01-15", "2027-01-16", "09:00-12:00", "invalid_input"),
        ("2027-01-15", "2027-01-15", "22:00-02:00", "invalid_range"),
        ("2027-01-15", "2027-01-15", "09:10-12:00", "invalid_range"),
        ("2027-01-15", "2027-01-15", "09:00-12:00 11:00-13:00", "overlapping_ranges"),
    ],
)
def test_invalid_override_is_refused(
    therapist_client, start_date, end_date, hours, expected_reason
):
    response = post_override(therapist_client, start_date, end_date, hours=hours)

    assert get_refusal(response) == (400, expected_reason)


@pytest.mark.parametrize(
    "dates",
    [
        ("2027-01-14", "2027-01-15"),
        ("2027-01-16", "2027-01-16"),
        ("2027-01-17", "2027-01-18"),
        ("2027-01-14", "2027-01-18"),
    ],
)
def test_overrides_cannot_share_a_date(therapist_client, override, dates):
    assert get_refusal(post_override(therapist_client, *dates)) == (409, "overlapping_override")


def test_override_can_start_the_day_after_another(therapist_client, override):
    assert post_override(therapist_client, "2027-01-18").status_code == 201


def test_100th_override_is_saved(therapist_client, therapist):
    create_days_off(therapist, 99)

    assert post_override(therapist_client, "2027-01-15").status_code == 201


def test_101st_override_is_refused(therapist_client, therapist):
    create_days_off(therapist, 100)

    response = post_override(therapist_client, "2027-01-15")

    assert get_refusal(response) == (409, "override_limit_exceeded")


def test_repeated_creation_returns_the_stored_override(therapist_client, override):
    assert post_override(therapist_client, "2027-01-15", "2027-01-17").json() == override


@pytest.mark.django_db(transaction=True)
def test_concurrent_creations_store_one_override(therapist_client):
    run_concurrently([lambda: post_override(therapist_client, "2027-01-15")] * 2)

    assert len(list_overrides(therapist_client)) == 1


def test_replacement_can_overlap_the_dates_that_it_replaces(therapist_client, override):
    put_override(therapist_client, override, "2027-01-15", "2027-01-20")

    assert list_overrides(therapist_client) == [override | {"endDate": "2027-01-20"}]


def test_time_off_that_has_begun_can_be_extended(therapist_client, override, clock):
    clock.move_to("2027-01-17T20:00Z")

    assert put_override(therapist_client, override, "2027-01-15", "2027-01-20").status_code == 200


def test_refused_replacement_keeps_the_override(therapist_client, override):
    later_override = post_override(therapist_client, "2027-01-20").json()

    put_override(therapist_client, override, "2027-01-15", "2027-01-20")

    assert list_overrides(therapist_client) == [override, later_override]


def test_deleted_override_is_not_listed(therapist_client, override):
    delete_override(therapist_client, override)

    assert list_overrides(therapist_client) == []


def test_another_therapist_cannot_reach_an_override(spa, override):
    other_client = create_user_client(MembershipFactory(spa=spa).therapist.user)

    assert list_overrides(other_client) == []
    assert put_override(other_client, override, "2027-01-20").status_code == 404
    assert delete_override(other_client, override).status_code == 404


def test_time_off_cancels_no_booking(therapist_client, membership):
    booking = create_booking(membership)

    response = post_override(therapist_client, "2027-01-08")

    assert (response.status_code, reload_record(booking).status) == (201, "confirmed")


def test_query_count_is_independent_of_the_row_count(therapist_client, therapist, override):
    expected_count = count_queries(lambda: list_overrides(therapist_client))
    create_days_off(therapist, 3)

    assert count_queries(lambda: list_overrides(therapist_client)) == expected_count

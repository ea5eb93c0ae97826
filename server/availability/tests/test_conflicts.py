"""2027-01-11 is a Monday."""

from datetime import datetime

import pytest

from availability.tests.requests import build_override, build_week, post_override, put_week
from bookings.tests.factories import create_booking
from core.tests.helpers import count_queries, get_result_values
from spas.tests.factories import MembershipFactory

pytestmark = pytest.mark.usefixtures("membership")


def book_hour(membership, local_time, **fields):
    """Return the id of a new booking that starts at `local_time` on its spa's clock."""
    start_at = datetime.fromisoformat(local_time).replace(tzinfo=membership.spa.zone_info)
    return str(create_booking(membership, start_at=start_at, **fields).id)


def list_week_conflicts(client, *day_texts):
    response = client.post("/availability/conflicts", {"days": build_week(*day_texts)})
    return get_result_values(response, "id")


def list_override_conflicts(client, *dates, hours=""):
    response = client.post("/availability/overrides/conflicts", build_override(*dates, hours=hours))
    return get_result_values(response, "id")


for_each_check = pytest.mark.parametrize(
    "list_monday_conflicts",
    [
        list_week_conflicts,
        lambda client, hours: list_override_conflicts(client, "2027-01-11", hours=hours),
    ],
    ids=["week", "override"],
)


@for_each_check
@pytest.mark.parametrize("start_time", ["09:00", "11:30", "16:00"])
def test_booking_inside_the_hours_is_no_conflict(
    therapist_client, membership, list_monday_conflicts, start_time
):
    book_hour(membership, f"2027-01-11T{start_time}")

    assert list_monday_conflicts(therapist_client, "09:00-12:00 12:00-17:00") == []


@for_each_check
@pytest.mark.parametrize("start_time", ["08:59", "11:45", "16:01"])
def test_booking_partly_outside_the_hours_is_a_conflict(
    therapist_client, membership, list_monday_conflicts, start_time
):
    booking_id = book_hour(membership, f"2027-01-11T{start_time}")

    assert list_monday_conflicts(therapist_client, "09:00-12:00 12:15-17:00") == [booking_id]


@for_each_check
@pytest.mark.parametrize("status", ["cancelled", "completed", "no_show"])
def test_closed_booking_is_no_conflict(therapist_client, membership, list_monday_conflicts, status):
    book_hour(membership, "2027-01-11T10:00", status=status)

    assert list_monday_conflicts(therapist_client, "") == []


@for_each_check
def test_booking_of_another_therapist_is_no_conflict(therapist_client, spa, list_monday_conflicts):
    book_hour(MembershipFactory(spa=spa), "2027-01-11T10:00")

    assert list_monday_conflicts(therapist_client, "") == []


@for_each_check
def test_each_booking_is_judged_by_the_clock_of_its_spa(
    therapist_client, membership, dubai_membership, list_monday_conflicts
):
    book_hour(membership, "2027-01-11T09:00")
    book_hour(dubai_membership, "2027-01-11T09:00")
    # 11:00 in Chicago.
    evening_booking_id = book_hour(dubai_membership, "2027-01-11T21:00")

    assert list_monday_conflicts(therapist_client, "09:00-17:00") == [evening_booking_id]


@for_each_check
def test_check_saves_nothing(therapist_client, therapist, list_monday_conflicts):
    list_monday_conflicts(therapist_client, "09:00-17:00")

    assert not therapist.availability_days.exists()
    assert not therapist.availability_overrides.exists()


@for_each_check
def test_query_count_is_independent_of_the_row_count(
    therapist_client, therapist, membership, list_monday_conflicts
):
    book_hour(membership, "2027-01-11T10:00")
    expected_count = count_queries(lambda: list_monday_conflicts(therapist_client, ""))
    for hour in (11, 12, 13):
        book_hour(MembershipFactory(therapist=therapist), f"2027-01-11T{hour}:00")

    assert count_queries(lambda: list_monday_conflicts(therapist_client, "")) == expected_count


def test_booking_that_has_ended_is_no_conflict(therapist_client, membership):
    create_booking(membership, starts_in_min=-60)

    assert list_week_conflicts(therapist_client) == []


def test_ranges_on_both_sides_of_midnight_cover_a_booking(therapist_client, membership):
    book_hour(membership, "2027-01-11T23:30")

    assert list_week_conflicts(therapist_client, "22:00-24:00", "00:00-02:00") == []


def test_booking_that_runs_into_a_day_off_is_a_conflict(therapist_client, membership):
    booking_id = book_hour(membership, "2027-01-11T23:30")

    assert list_week_conflicts(therapist_client, "22:00-24:00") == [booking_id]


def test_booking_that_runs_into_time_off_is_a_conflict(therapist_client, membership):
    booking_id = book_hour(membership, "2027-01-11T23:30")

    assert list_override_conflicts(therapist_client, "2027-01-12") == [booking_id]


def test_weekly_hours_do_not_affect_an_overridden_date(therapist_client, membership):
    book_hour(membership, "2027-01-11T19:00")
    post_override(therapist_client, "2027-01-11", hours="18:00-22:00")

    assert list_week_conflicts(therapist_client, "09:00-17:00") == []


def test_time_off_lists_the_bookings_of_its_dates_in_order(therapist_client, membership):
    book_hour(membership, "2027-01-14T00:00")
    last_id = book_hour(membership, "2027-01-13T23:00")
    first_id = book_hour(membership, "2027-01-11T00:00", status="pending")
    book_hour(membership, "2027-01-10T23:00")

    conflict_ids = list_override_conflicts(therapist_client, "2027-01-11", "2027-01-13")

    assert conflict_ids == [first_id, last_id]


def test_moving_an_override_checks_its_previous_date_against_the_weekly_hours(
    therapist_client, membership
):
    put_week(therapist_client, build_week("09:00-17:00"))
    replaced_id = post_override(therapist_client, "2027-01-11", hours="09:00-22:00").json()["id"]
    book_hour(membership, "2027-01-11T10:00")
    evening_booking_id = book_hour(membership, "2027-01-11T19:00")
    body = {**build_override("2027-01-12", hours="09:00-22:00"), "replacedId": replaced_id}

    response = therapist_client.post("/availability/overrides/conflicts", body)

    assert get_result_values(response, "id") == [evening_booking_id]

"""2027-01-11 is a Monday. In January, 09:00 in Chicago is 15:00Z."""

from datetime import datetime

import pytest

from accounts.tests.clients import create_user_client
from availability.tests.requests import build_week, post_override, put_week
from bookings.tests.factories import create_booking
from core.tests.helpers import count_queries, get_refusal, get_result_values
from partners.tests.clients import create_partner_client
from spas.tests.factories import MembershipFactory

pytestmark = pytest.mark.usefixtures("membership")

MONDAY_AT_TEN = datetime.fromisoformat("2027-01-11T10:00-06:00")


def get_slots(client, date="2027-01-11", duration_min=60):
    return client.get("/partner/available-slots", {"date": date, "durationMin": duration_min})


def list_utc_times(client, **query):
    starts = get_result_values(get_slots(client, **query), "startAt")
    return [f"{datetime.fromisoformat(start):%H:%M}" for start in starts]


def add_booked_therapist(spa):
    membership = MembershipFactory(spa=spa)
    client = create_user_client(membership.therapist.user)
    put_week(client, build_week("09:00-17:00"))
    post_override(client, "2027-01-12")
    create_booking(membership, start_at=MONDAY_AT_TEN)


def test_slot_has_only_a_therapist_and_a_start(spa_client, therapist_client, therapist):
    put_week(therapist_client, build_week("09:00-10:00"))

    assert get_slots(spa_client).json() == {
        "results": [{"therapistId": str(therapist.pk), "startAt": "2027-01-11T15:00:00Z"}]
    }


def test_slots_start_every_15_minutes_while_the_duration_fits(spa_client, therapist_client):
    put_week(therapist_client, build_week("09:00-10:30"))

    assert list_utc_times(spa_client, duration_min=50) == ["15:00", "15:15", "15:30"]


def test_past_starts_are_omitted(spa_client, therapist_client, clock):
    put_week(therapist_client, build_week("09:00-10:30"))
    clock.move_to("2027-01-11T15:16Z")

    assert list_utc_times(spa_client) == ["15:30"]


@pytest.mark.parametrize(
    ("date", "expected_time"), [("2027-03-07", "21:00"), ("2027-03-14", "20:00")]
)
def test_weekly_hours_follow_a_daylight_saving_change(
    spa_client, therapist_client, date, expected_time
):
    put_week(therapist_client, build_week(*[""] * 6, "15:00-16:00"))

    assert list_utc_times(spa_client, date=date) == [expected_time]


def test_slots_run_across_midnight(spa_client, therapist_client):
    put_week(therapist_client, build_week("22:00-24:00", "00:00-02:00"))

    # 23:30 and 23:45 in Chicago.
    assert list_utc_times(spa_client)[-2:] == ["05:30", "05:45"]


def test_slots_do_not_run_into_time_off(spa_client, therapist_client):
    put_week(therapist_client, build_week("23:00-24:00", "00:00-02:00"))
    post_override(therapist_client, "2027-01-12")

    assert list_utc_times(spa_client) == ["05:00"]


def test_hours_of_one_date_replace_the_weekly_hours(spa_client, therapist_client):
    put_week(therapist_client, build_week("09:00-10:00"))
    post_override(therapist_client, "2027-01-11", hours="12:00-13:00")

    assert list_utc_times(spa_client) == ["18:00"]


def test_time_off_removes_the_slots_at_both_spas(spa_client, therapist_client, dubai_membership):
    clients = [spa_client, create_partner_client(spa=dubai_membership.spa)]
    put_week(therapist_client, build_week("09:00-10:00"))
    assert [list_utc_times(client) for client in clients] == [["15:00"], ["05:00"]]

    post_override(therapist_client, "2027-01-10", "2027-01-12")

    assert [list_utc_times(client) for client in clients] == [[], []]


def test_booking_removes_the_slots_that_overlap_it(spa_client, therapist_client, membership):
    put_week(therapist_client, build_week("09:00-12:00"))
    create_booking(membership, start_at=MONDAY_AT_TEN)

    assert list_utc_times(spa_client) == ["15:00", "17:00"]


def test_cancelled_booking_removes_no_slot(spa_client, therapist_client, membership):
    put_week(therapist_client, build_week("10:00-11:00"))
    create_booking(membership, start_at=MONDAY_AT_TEN, status="cancelled")

    assert list_utc_times(spa_client) == ["16:00"]


def test_booking_at_another_spa_gives_the_same_response_as_a_break(
    spa_client, therapist_client, dubai_membership
):
    put_week(therapist_client, build_week("09:00-10:00 11:00-12:00"))
    expected_content = get_slots(spa_client).content

    put_week(therapist_client, build_week("09:00-12:00"))
    create_booking(dubai_membership, start_at=MONDAY_AT_TEN)

    assert get_slots(spa_client).content == expected_content


@pytest.mark.parametrize("status", ["pending", "rejected", "removed"])
def test_spa_sees_no_slots_of_a_therapist_who_is_not_approved_there(
    therapist_client, therapist, status
):
    put_week(therapist_client, build_week("09:00-17:00"))
    other_spa = MembershipFactory(therapist=therapist, status=status).spa

    assert list_utc_times(create_partner_client(spa=other_spa)) == []


@pytest.mark.parametrize(
    "query",
    [
        {"date": ""},
        {"date": "2027-02-30"},
        {"date": "9999-12-31"},
        {"duration_min": 0},
        {"duration_min": 1441},
    ],
)
def test_invalid_query_is_refused(spa_client, query):
    assert get_refusal(get_slots(spa_client, **query)) == (400, "invalid_input")


def test_platform_key_is_refused(platform_client):
    assert get_slots(platform_client).status_code == 403


def test_query_count_is_independent_of_the_row_count(spa_client, spa):
    add_booked_therapist(spa)
    expected_count = count_queries(lambda: get_slots(spa_client))
    for _ in range(3):
        add_booked_therapist(spa)

    assert count_queries(lambda: get_slots(spa_client)) == expected_count

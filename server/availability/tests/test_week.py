import pytest

from availability.tests.requests import build_week, put_week
from bookings.tests.factories import create_booking
from core.tests.helpers import get_refusal, reload_record, run_concurrently

pytestmark = pytest.mark.usefixtures("membership")


def get_week(client):
    return client.get("/availability").json()["days"]


def test_every_day_is_off_before_the_first_save(therapist_client):
    assert get_week(therapist_client) == build_week()


def test_save_replaces_the_whole_week(therapist_client):
    put_week(therapist_client, build_week("09:00-17:00"))

    put_week(therapist_client, build_week("", "10:00-12:00"))

    assert get_week(therapist_client) == build_week("", "10:00-12:00")


def test_ranges_on_both_sides_of_midnight_are_saved(therapist_client):
    days = build_week("22:00-24:00", "00:00-02:00")

    assert put_week(therapist_client, days).json()["days"] == days


def test_touching_ranges_do_not_overlap(therapist_client):
    assert put_week(therapist_client, build_week("09:00-12:00 12:00-15:00")).status_code == 200


def test_hour_without_a_leading_zero_is_sorted_as_a_number(therapist_client):
    put_week(therapist_client, build_week("10:00-11:00 9:00-9:30"))

    assert get_week(therapist_client) == build_week("09:00-09:30 10:00-11:00")


def test_day_off_keeps_no_ranges(therapist_client):
    days = build_week("09:00-17:00")
    days[0]["dayOff"] = True

    assert put_week(therapist_client, days).json()["days"] == build_week()


@pytest.mark.parametrize(
    ("day_text", "expected_reason"),
    [
        ("09:00-13:00 12:00-15:00", "overlapping_ranges"),
        ("09:00-09:00", "invalid_range"),
        ("22:00-02:00", "invalid_range"),
        ("09:10-10:00", "invalid_range"),
        ("23:00-24:15", "invalid_range"),
        ("09:60-11:00", "invalid_input"),
        (":30-11:00", "invalid_input"),
        ("9am-5pm", "invalid_input"),
    ],
)
def test_invalid_day_is_refused(therapist_client, day_text, expected_reason):
    assert get_refusal(put_week(therapist_client, build_week(day_text))) == (400, expected_reason)


def test_refusal_names_the_day(therapist_client):
    response = put_week(therapist_client, build_week("09:00-17:00", "09:00-13:00 12:00-15:00"))

    assert list(response.json()["fieldErrors"]) == ["days.1.ranges"]


@pytest.mark.parametrize(("range_count", "expected_status_code"), [(12, 200), (13, 400)])
def test_day_has_at_most_12_ranges(therapist_client, range_count, expected_status_code):
    day_text = " ".join(f"{hour}:00-{hour}:30" for hour in range(range_count))

    assert put_week(therapist_client, build_week(day_text)).status_code == expected_status_code


@pytest.mark.parametrize("days", [build_week()[:6], build_week()[:1] * 7], ids=["six", "repeated"])
def test_week_must_have_each_weekday_once(therapist_client, days):
    assert get_refusal(put_week(therapist_client, days)) == (400, "invalid_input")


def test_refused_save_keeps_the_previous_week(therapist_client):
    put_week(therapist_client, build_week("09:00-17:00"))

    put_week(therapist_client, build_week("10:00-11:00", "12:00-11:00"))

    assert get_week(therapist_client) == build_week("09:00-17:00")


@pytest.mark.django_db(transaction=True)
def test_concurrent_saves_leave_one_whole_week(therapist_client):
    mornings, evenings = build_week(*["08:00-12:00"] * 7), build_week(*["18:00-22:00"] * 7)

    run_concurrently(
        [lambda: put_week(therapist_client, mornings), lambda: put_week(therapist_client, evenings)]
    )

    assert get_week(therapist_client) in (mornings, evenings)


def test_save_cancels_no_booking(therapist_client, membership):
    booking = create_booking(membership)

    put_week(therapist_client, build_week())

    assert reload_record(booking).status == "confirmed"

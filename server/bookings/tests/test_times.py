from datetime import date, datetime
from zoneinfo import ZoneInfo

from bookings.times import compute_booking_times

parse_instant = datetime.fromisoformat


def compute_times(start_at, zone_name="Asia/Dubai"):
    zone = ZoneInfo(zone_name)
    local_start_at = parse_instant(start_at).astimezone(zone)
    return compute_booking_times(start_at=local_start_at, duration_min=60, zone=zone)


def test_service_date_is_the_date_at_the_spa():
    assert compute_times("2027-03-27T22:30Z")["service_date"] == date(2027, 3, 28)


def test_check_in_opens_30_minutes_before_the_start():
    times = compute_times("2027-03-01T14:00+04:00")

    assert times["check_in_opens_at"] == parse_instant("2027-03-01T13:30+04:00")


def test_check_in_does_not_open_before_the_service_date():
    times = compute_times("2027-03-01T00:15+04:00")

    assert times["check_in_opens_at"] == parse_instant("2027-03-01T00:00+04:00")


def test_check_in_closes_at_midnight():
    times = compute_times("2027-03-01T23:30+04:00")

    assert times["check_in_closes_at"] == parse_instant("2027-03-02T00:00+04:00")


def test_duration_is_elapsed_time_across_a_clock_change():
    times = compute_times("2027-11-07T06:30Z", "America/Chicago")

    assert times["end_at"] == parse_instant("2027-11-07T07:30Z")

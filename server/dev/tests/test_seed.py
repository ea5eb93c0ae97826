from datetime import UTC, datetime, timedelta
from zoneinfo import ZoneInfo

import pytest
from django.utils import timezone

from bookings.models import Booking
from bookings.tests.factories import create_booking
from core.tests.helpers import reload_record
from dev.seed import MIDDAY_HOURS, seed_database, select_midday_timezone
from spas.models import Spa
from spas.tests.factories import MembershipFactory


@pytest.mark.parametrize("month", [1, 7])
@pytest.mark.parametrize("hour", range(24))
def test_a_midday_zone_exists_at_every_hour(clock, month, hour):
    clock.move_to(datetime(2027, month, 8, hour, 59, tzinfo=UTC))

    zone = ZoneInfo(select_midday_timezone("UTC"))

    assert timezone.now().astimezone(zone).hour in MIDDAY_HOURS


@pytest.mark.parametrize("time_of_day", ["00:05", "11:00", "17:59"])
def test_today_has_served_and_upcoming_bookings(db, clock, time_of_day):
    clock.move_to(datetime.fromisoformat(f"2027-01-08T{time_of_day}Z"))

    seed_database(preferred_timezone="UTC")

    today = timezone.localdate(timezone=Spa.objects.first().zone_info)
    bookings = Booking.objects.filter(service_date=today).order_by("start_at")
    statuses = [booking.status for booking in bookings]
    assert statuses == ["completed", "completed", "confirmed", "pending"]


def test_second_run_adds_no_spas(db, clock):
    seed_database(preferred_timezone="UTC")
    expected_count = Spa.objects.count()
    clock.shift(timedelta(hours=9))

    seed_database(preferred_timezone="UTC")

    assert Spa.objects.count() == expected_count


def test_second_run_renews_the_schedule_version_of_any_member(db, clock):
    seed_database(preferred_timezone="UTC")
    therapist = create_booking(MembershipFactory(spa=Spa.objects.first())).therapist
    previous_version = reload_record(therapist).schedule_version

    seed_database(preferred_timezone="America/Chicago")

    assert reload_record(therapist).schedule_version != previous_version

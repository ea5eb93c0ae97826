"""Compares the slots with an oracle that checks every minute of every possible start."""

from dataclasses import dataclass
from datetime import UTC, date, datetime, time, timedelta
from zoneinfo import ZoneInfo

import pytest
import time_machine
from django.db import transaction
from hypothesis import given, seed, settings
from hypothesis import strategies as st

from availability.slots import list_available_slots
from bookings.tests.factories import create_booking
from spas.tests.factories import MembershipFactory

SEED = 20270108
MINUTE = timedelta(minutes=1)
DAY = timedelta(days=1)

# Where the zone has clock changes, each date is one.
ZONE_DATES = [
    ("America/Chicago", "2027-03-14"),
    ("America/Chicago", "2027-11-07"),
    ("America/Havana", "2027-03-14"),  # Skips 00:00 to 01:00.
    ("America/Havana", "2027-11-07"),  # Repeats 00:00 to 01:00.
    ("America/Santiago", "2027-04-03"),  # Repeats 23:00 to 24:00.
    ("Australia/Lord_Howe", "2027-10-03"),  # Skips 30 minutes.
    ("Asia/Kolkata", "2027-01-15"),  # UTC+05:30.
    ("Asia/Kathmandu", "2027-01-15"),  # UTC+05:45.
    ("Pacific/Kiritimati", "2027-12-31"),  # UTC+14:00.
]


@dataclass
class Scenario:
    """Hours are lists of `(start, end)`, in minutes after midnight on the spa's clock."""

    zone: ZoneInfo
    day: date
    now: datetime
    duration_min: int
    weekly_hours: list
    hours_by_date: dict
    bookings: list


@st.composite
def draw_hours(draw):
    """Return a whole day, with up to three breaks."""
    break_steps = draw(st.lists(st.tuples(st.integers(0, 96), st.integers(0, 96)), max_size=3))
    bounds = [0, *sorted(step * 15 for steps in break_steps for step in steps), 24 * 60]
    intervals = zip(bounds[::2], bounds[1::2], strict=True)
    return [(start, end) for start, end in intervals if start < end]


durations = st.sampled_from([15, 60, 90]) | st.integers(1, 120) | st.integers(1, 24 * 60)


@st.composite
def draw_bookings(draw, earliest_start_at):
    bookings = []
    end_at = earliest_start_at
    for _ in range(draw(st.integers(0, 5))):
        booking = {
            "start_at": end_at + draw(st.integers(0, 24 * 60)) * MINUTE,
            "duration_min": draw(durations),
            "status": draw(st.sampled_from(["confirmed", "pending", "checked_in", "cancelled"])),
        }
        bookings.append(booking)
        end_at = booking["start_at"] + booking["duration_min"] * MINUTE
    return bookings


@st.composite
def draw_scenario(draw, zone, central_day):
    day = central_day + draw(st.integers(-1, 1)) * DAY
    noon = datetime.combine(day, time(12), zone).astimezone(UTC)
    nearby_days = st.sampled_from([day - DAY, day, day + DAY])
    return Scenario(
        zone=zone,
        day=day,
        now=noon + draw(st.just(-48 * 60) | st.integers(-13 * 60, 13 * 60)) * MINUTE,
        duration_min=draw(durations),
        weekly_hours=[draw(draw_hours()) for _ in range(7)],
        hours_by_date=draw(st.dictionaries(nearby_days, draw_hours() | st.just([]), max_size=2)),
        bookings=draw(draw_bookings(noon - DAY)),
    )


def is_minute_free(scenario, instant):
    local_time = instant.astimezone(scenario.zone)
    usual_hours = scenario.weekly_hours[local_time.weekday()]
    hours = scenario.hours_by_date.get(local_time.date(), usual_hours)
    clock_min = local_time.hour * 60 + local_time.minute
    is_booked = any(
        0 <= (instant - booking["start_at"]) / MINUTE < booking["duration_min"]
        for booking in scenario.bookings
        if booking["status"] != "cancelled"
    )
    return any(start <= clock_min < end for start, end in hours) and not is_booked


def list_expected_starts(scenario):
    first_instant = datetime.combine(scenario.day - DAY, time.min, UTC)
    instants = [first_instant + index * MINUTE for index in range(4 * 24 * 60)]
    is_free = [is_minute_free(scenario, instant) for instant in instants]
    return [
        instant
        for index, instant in enumerate(instants)
        if instant >= scenario.now
        and instant.astimezone(scenario.zone).minute % 15 == 0
        and instant.astimezone(scenario.zone).date() == scenario.day
        and all(is_free[index : index + scenario.duration_min])
    ]


def format_ranges(hours):
    def format_time(minutes):
        return f"{minutes // 60:02d}:{minutes % 60:02d}"

    return [{"start": format_time(start), "end": format_time(end)} for start, end in hours]


def store_scenario(scenario):
    """Return the spa. Every second booking is at another spa, 11 hours behind UTC."""
    membership = MembershipFactory(spa__timezone=scenario.zone.key)
    therapist = membership.therapist
    other_membership = MembershipFactory(therapist=therapist, spa__timezone="Pacific/Pago_Pago")
    for weekday, hours in enumerate(scenario.weekly_hours):
        therapist.availability_days.create(
            weekday=weekday, day_off=not hours, ranges=format_ranges(hours)
        )
    for day, hours in scenario.hours_by_date.items():
        therapist.availability_overrides.create(
            start_date=day, end_date=day, ranges=format_ranges(hours)
        )
    for index, booking in enumerate(scenario.bookings):
        create_booking(membership if index % 2 else other_membership, **booking)
    return membership.spa


def list_actual_starts(scenario):
    with time_machine.travel(scenario.now, tick=False), transaction.atomic():
        slots = list_available_slots(
            spa=store_scenario(scenario), day=scenario.day, duration_min=scenario.duration_min
        )
        # pytest resets the database after each test, not after each example.
        transaction.set_rollback(True)
    return [slot["start_at"] for slot in slots]


@pytest.mark.django_db
@pytest.mark.parametrize(("zone_name", "central_date"), ZONE_DATES)
@seed(SEED)
@settings(deadline=None, max_examples=40)
@given(data=st.data())
def test_slots_equal_those_of_the_oracle(zone_name, central_date, data):
    scenario = data.draw(draw_scenario(ZoneInfo(zone_name), date.fromisoformat(central_date)))

    assert list_actual_starts(scenario) == list_expected_starts(scenario)
